import type { FC } from 'react';
import { View } from 'react-native';

import AppText from '@Components/basics/AppText';
import { LAYOUT } from '@Components/basics/layoutStyles';
import Dialog from '@Components/overlays/Dialog';
import { DESK, SHORTCUT_LIST } from '@Constants/strings/desk';

import { useRouteStyles } from '../styles';

interface ShortcutListProps {
  onClose(): void;
}

const ShortcutList: FC<ShortcutListProps> = ({ onClose }) => {
  const styles = useRouteStyles();
  return (
    <Dialog title={DESK.shortcuts} onClose={onClose}>
      {SHORTCUT_LIST.map(([keys, action]) => (
        <View key={action} style={[LAYOUT.row, styles.shortcut]}>
          <AppText variant="label" style={LAYOUT.fill}>
            {action}
          </AppText>
          {keys.map((key) => (
            <AppText key={key} variant="caption" centered style={styles.keyCap}>
              {key}
            </AppText>
          ))}
        </View>
      ))}
    </Dialog>
  );
};

export default ShortcutList;
