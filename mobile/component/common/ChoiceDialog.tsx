import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Row } from './Row';
import { RowGroup } from './RowGroup';

export interface ChoiceProps<Value> {
  title: string;
  options: { value: Value; title: string; subtitle?: string }[];
  selected: Value;
  onSelect: (value: Value) => unknown;
}

/** A single-choice list in a dialog. Selecting an option closes it. */
export function ChoiceDialog<Value extends string | undefined>({
  title,
  options,
  selected,
  onSelect,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }) {
  const { t } = useTranslation();

  function selectOption(value: Value) {
    onClose();
    onSelect(value);
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={<Button label={t('common.cancel')} onPress={onClose} />}
    >
      <RowGroup>
        {options.map(({ value, ...labels }) => (
          <Row
            key={value ?? ''}
            selected={value === selected}
            onPress={() => selectOption(value)}
            {...labels}
          />
        ))}
      </RowGroup>
    </Dialog>
  );
}
