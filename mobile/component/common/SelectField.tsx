import { useState } from 'react';
import { ChoiceDialog, type ChoiceProps } from './ChoiceDialog';
import { PickerField } from './PickerField';

/** A field that shows the selected option and opens a `ChoiceDialog`. */
export function SelectField<Value extends string | undefined>({
  warning,
  ...choice
}: ChoiceProps<Value> & { warning?: string }) {
  const [isOpen, setOpen] = useState(false);
  const selectedOption = choice.options.find(({ value }) => value === choice.selected);

  return (
    <>
      <PickerField
        label={choice.title}
        value={selectedOption?.title ?? '…'}
        warning={warning}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ChoiceDialog {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}
