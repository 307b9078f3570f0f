import type { FC } from 'react';

import { useTone } from '@Contexts/ToneProvider';

import Icon from '../basics/Icon';
import ListRow from '../basics/ListRow';

interface CheckRowProps {
  title: string;
  subtitle?: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

const CheckRow: FC<CheckRowProps> = ({ checked, onChange, ...words }) => (
  <ListRow
    {...words}
    role="checkbox"
    aria-checked={checked}
    onPress={() => onChange(!checked)}
    trailing={
      <Icon name={checked ? 'checkbox' : 'square-outline'} size={26} color={useTone().ring} />
    }
  />
);

export default CheckRow;
