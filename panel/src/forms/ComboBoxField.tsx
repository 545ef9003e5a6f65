import { fold } from '@arriero/core/typed/fold';
import { use, useEffect } from 'react';
import {
  Button,
  ComboBox,
  ComboBoxStateContext,
  Input,
  ListBox,
  ListBoxItem,
  ListLayout,
  Popover,
  Text,
  Virtualizer,
} from 'react-aria-components';
import { useTranslation } from 'react-i18next';
import type { Option } from '../common/filters';
import { FieldFrame, type FieldProps } from './fields';
import { useField } from './useSchemaForm';

interface ComboBoxOption extends Option {
  detail?: string | null;
}

/** Highlights the first match of the typed text, so that Enter or Tab selects it. */
function FirstMatchHighlighter() {
  const state = use(ComboBoxStateContext);
  useEffect(() => {
    if (!state?.isOpen) return;
    const { inputValue, selectedItems, selectionManager, collection } = state;
    const isSearching = inputValue !== '' && inputValue !== selectedItems[0]?.textValue;
    if (isSearching && selectionManager.focusedKey === null && collection.size > 0) {
      selectionManager.setFocusedKey(collection.getFirstKey());
    }
  }, [state]);
  return null;
}

/** Selects one of many records by typing part of its name. Its value is the id, or null. */
export function ComboBoxField(props: FieldProps & { options: ComboBoxOption[] }) {
  const { t } = useTranslation();
  const { value, error, onChange, onBlur, ref } = useField(props.name);

  function selectOption(key: string | number | null) {
    const id = String(key ?? '');
    if (id === value) return;
    // `onEdit` runs first, because `onChange` validates against the fields that it fills in.
    props.onEdit?.(id);
    onChange(id || null);
  }

  return (
    <FieldFrame {...props} error={error}>
      {({ 'aria-invalid': isInvalid, ...aria }) => (
        <ComboBox
          {...aria}
          className="relative"
          value={value || null}
          onChange={selectOption}
          onBlur={onBlur}
          isInvalid={isInvalid}
          validationBehavior="aria"
          defaultItems={props.options}
          defaultFilter={(label, inputValue) => fold(label).includes(fold(inputValue))}
          allowsEmptyCollection
        >
          <FirstMatchHighlighter />
          <Input ref={ref} className="control" placeholder={t('common.typeToSearch')} />
          <Button className="absolute inset-y-0 right-0 w-10" />
          <Popover className="w-[--trigger-width] min-w-64 overflow-hidden rounded-lg border border-line bg-white shadow-lg">
            <Virtualizer layout={ListLayout} layoutOptions={{ estimatedRowSize: 48 }}>
              <ListBox<ComboBoxOption>
                className="max-h-[inherit] overflow-auto outline-none"
                renderEmptyState={() => <p className="p-3 text-soft">{t('common.noMatches')}</p>}
              >
                {({ value: id, label, detail }) => (
                  <ListBoxItem
                    id={id}
                    textValue={label}
                    className="cursor-pointer px-3 py-2 outline-none data-[focused]:bg-brand"
                  >
                    <Text slot="label" className="block font-medium">
                      {label}
                    </Text>
                    <Text slot="description" className="block text-sm text-soft">
                      {detail}
                    </Text>
                  </ListBoxItem>
                )}
              </ListBox>
            </Virtualizer>
          </Popover>
        </ComboBox>
      )}
    </FieldFrame>
  );
}
