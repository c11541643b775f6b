import { useFormState } from 'react-hook-form';
import { FIELD_LABELS, FIELD_NAMES } from '../../../domain/requests/fields';
import { listWords } from '../../../domain/text';
import { Banner } from '../common';
import { Remark } from '../Remark';
import type { ClassForm } from './useClassForm';

export function RestoredNotice({ startOver }: { startOver: (() => void) | undefined }) {
  if (!startOver) return null;
  return (
    <Banner
      icon="history"
      message="This is where you left off. It has not been sent."
      action={{ label: 'Start over', onPress: startOver }}
    />
  );
}

/** Names the fields at fault beside the button, since they may be far up the page. */
export function FaultsNotice({ form }: { form: ClassForm }) {
  const { errors } = useFormState({ control: form.control });
  const labels = FIELD_NAMES.filter((name) => errors[name]).map((name) => FIELD_LABELS[name].toLowerCase());
  if (labels.length === 0) return null;
  return <Remark icon="error" tone="danger" text={`Check the ${listWords(labels)}.`} />;
}
