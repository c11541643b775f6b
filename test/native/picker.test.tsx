import SystemPicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from '../../src/device/DateTimePicker';
import { pickerDialog } from './system/others';

const value = new Date('2027-03-10T11:15:00Z');
const chosen = new Date('2027-03-10T12:30:00Z');
const onPick = jest.fn();
const onDismiss = jest.fn();

const picker = () => (
  <DateTimePicker
    title="Start time"
    mode="time"
    value={value}
    timeZone="America/New_York"
    onPick={(picked) => onPick(picked)}
    onDismiss={() => onDismiss()}
  />
);

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'android') {
  test('the dialog opens once, in the studio’s zone, and reports the choice', async () => {
    pickerDialog.open.mockResolvedValue({ action: 'timeSetAction', timestamp: chosen.getTime() });
    render(picker());
    screen.rerender(picker());
    await waitFor(() => expect(onPick.mock.calls).toEqual([[chosen]]));
    expect(pickerDialog.open.mock.calls).toEqual([
      [expect.objectContaining({ timeZoneName: 'America/New_York', value: value.getTime() })],
    ]);
  });

  test('backing out picks nothing', async () => {
    pickerDialog.open.mockResolvedValue({ action: 'dismissedAction' });
    render(picker());
    await waitFor(() => expect(onDismiss).toHaveBeenCalledTimes(1));
    expect(onPick).not.toHaveBeenCalled();
  });
} else {
  test('the wheels turn in the studio’s zone, and only Done reports the choice', () => {
    render(picker());
    const wheels = screen.UNSAFE_getByType(SystemPicker).find((node) => typeof node.type === 'string');
    expect(wheels.props.timeZoneName).toBe('America/New_York');
    fireEvent(wheels, 'change', { nativeEvent: { timestamp: chosen.getTime() } });
    expect(onPick).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onPick.mock.calls).toEqual([[chosen]]);
  });

  test('Cancel picks nothing', () => {
    render(picker());
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onPick).not.toHaveBeenCalled();
  });
}
