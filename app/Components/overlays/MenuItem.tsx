import type { FC } from 'react';

import { useTone } from '@Contexts/ToneProvider';

import Icon from '../basics/Icon';
import ListRow, { type ListRowProps } from '../basics/ListRow';

interface MenuItemProps extends ListRowProps {
  /** Given for one of several choices. */
  chosen?: boolean;
}

const MenuItem: FC<MenuItemProps> = ({ chosen, ...props }) => {
  const { text } = useTone();
  return (
    <ListRow
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      trailing={chosen ? <Icon name="checkmark" color={text} /> : null}
      {...props}
    />
  );
};

export default MenuItem;
