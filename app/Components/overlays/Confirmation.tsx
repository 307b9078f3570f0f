import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMON } from '@Constants/strings/common';

import AppText from '../basics/AppText';
import Button from '../basics/Button';
import { LAYOUT } from '../basics/layoutStyles';
import Dialog from './Dialog';

interface ConfirmationProps {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before something is deleted or discarded. */
const Confirmation: FC<ConfirmationProps> = ({
  title,
  body,
  confirmLabel,
  cancelLabel = COMMON.cancel,
  onConfirm,
  onCancel,
}) => (
  <Dialog title={title} onClose={onCancel}>
    <AppText quiet>{body}</AppText>
    <View style={[LAYOUT.wrap, styles.buttons]}>
      <Button grow kind="plain" label={cancelLabel} onPress={onCancel} />
      <Button grow kind="danger" label={confirmLabel} onPress={onConfirm} />
    </View>
  </Dialog>
);

const styles = StyleSheet.create({ buttons: { marginTop: 10 } });

export default Confirmation;
