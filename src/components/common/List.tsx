import { useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { space } from '../../theme';
import { Banner } from './Banner';
import { ClearanceContext } from './frame';
import { Column } from './layout';
import { SectionHeading, type SectionHeadingProps } from './SectionHeading';
import { Placeholder, type PlaceholderProps } from './states';

export interface ListSection<Item> extends Partial<SectionHeadingProps> {
  key: string;
  data: readonly Item[];
}

interface Props<Item> extends PlaceholderProps {
  /** Give `items` or `sections`. Empty sections are left out. */
  items?: readonly Item[];
  sections?: readonly ListSection<Item>[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement | null;
  header?: ReactNode;
  footer?: ReactNode;
  onEndReached?: () => void;
}

/** The body of a `<Screen body="list">`. */
export function List<Item>(props: Props<Item>) {
  const { items, sections, keyOf, renderItem, header, footer, empty, loading, error, onRetry } = props;
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const paddingBottom = useContext(ClearanceContext) + keyboardHeight;
  const shown = useMemo(
    () => (sections ?? [{ key: 'all', data: items ?? [] }]).filter(({ data }) => data.length > 0),
    [sections, items],
  );
  const errorAboveRows = shown.length > 0 ? error : null;

  return (
    <SectionList<Item, ListSection<Item>>
      sections={shown}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      renderSectionHeader={({ section: { title, count, tone } }) =>
        title ? (
          <View style={styles.item}>
            <SectionHeading title={title} count={count} tone={tone} />
          </View>
        ) : null
      }
      ListHeaderComponent={
        header || errorAboveRows ? (
          <Column style={styles.header}>
            {header}
            <Banner
              tone="danger"
              message={errorAboveRows}
              action={onRetry && { label: 'Try again', onPress: onRetry }}
            />
          </Column>
        ) : null
      }
      ListFooterComponent={footer ? <Column style={styles.footer}>{footer}</Column> : null}
      ListEmptyComponent={<Placeholder empty={empty} loading={loading} error={error} onRetry={onRetry} />}
      onEndReached={props.onEndReached}
      stickySectionHeadersEnabled={false}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.lg },
  header: { paddingBottom: space.md },
  footer: { paddingTop: space.xs },
  item: { paddingBottom: space.sm },
});
