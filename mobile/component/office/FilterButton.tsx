import { clsx } from 'clsx';
import { useState } from 'react';
import { ChoiceDialog, type ChoiceProps } from '@/component/common/ChoiceDialog';
import { Icon } from '@/component/common/Icon';
import { Text } from '@/component/common/Text';
import { Touchable } from '@/component/common/Touchable';

/** Shows the filter's name until it has a value, and then that value. */
export function FilterButton<Value extends string | undefined>(props: ChoiceProps<Value>) {
  const { title, options, selected } = props;
  const [isOpen, setOpen] = useState(false);
  const selectedTitle = selected && options.find(({ value }) => value === selected)?.title;

  return (
    <>
      <Touchable
        aria-label={selectedTitle ? `${title}: ${selectedTitle}` : title}
        onPress={() => setOpen(true)}
        className={clsx(
          'flex-row items-center justify-center gap-1.5 rounded-full border-2 px-2',
          selectedTitle ? 'border-ink bg-ink' : 'border-line',
        )}
      >
        <Text size="small" weight="bold" color={selectedTitle ? 'white' : 'ink'} className="shrink">
          {selectedTitle ?? title}
        </Text>
        <Icon name="chevron-down" size={12} color={selectedTitle ? 'brand' : 'ink'} />
      </Touchable>
      {isOpen && <ChoiceDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
