import { type FC, useState } from 'react';

import AppText from '@Components/basics/AppText';
import Button from '@Components/basics/Button';
import ListRow from '@Components/basics/ListRow';
import Sheet from '@Components/overlays/Sheet';
import { NOTIFICATIONS } from '@Constants/strings/notifications';
import { usePlanner } from '@Contexts/PlannerProvider';
import { showToast } from '@Services/feedback';

import { useNotifierStatus } from '../hooks/useNotifierStatus';

const sayNotOpened = (): void =>
  showToast({ message: NOTIFICATIONS.settingsNotOpened, isProblem: true });

const NotificationsRow: FC = () => {
  const { notifier } = usePlanner().device;
  const [permission, limitation] = useNotifierStatus();
  const [isOpen, setIsOpen] = useState(false);
  const state = permission === 'granted' ? (limitation ?? 'on') : permission;
  const words = state && NOTIFICATIONS.states[state];
  const isOff = state === 'undecided' || state === 'denied';
  const isBlocked = state === 'denied' && !notifier.openSettings;

  // Android says "denied" before it has ever asked, so asking comes before its settings.
  const allow = async (): Promise<void> => {
    const answer = await notifier.requestPermission();
    if (state === 'denied' && answer === 'denied') await notifier.openSettings?.('notifications');
  };

  return (
    <>
      <ListRow
        icon={isOff ? 'notifications-off-outline' : 'notifications-outline'}
        title={NOTIFICATIONS.title}
        subtitle={words?.status ?? ' '}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && words && (
        <Sheet title={NOTIFICATIONS.title} onClose={() => setIsOpen(false)}>
          <AppText role="status" variant="strong">
            {words.status}
          </AppText>
          <AppText quiet>{words.advice}</AppText>
          {isBlocked && <AppText quiet>{NOTIFICATIONS.unblockInBrowser}</AppText>}
          {isOff && limitation === 'needsAppOpen' && (
            <AppText quiet>{NOTIFICATIONS.states.needsAppOpen.advice}</AppText>
          )}
          {isOff && !isBlocked && (
            <Button label={NOTIFICATIONS.allow} onPress={() => allow().catch(sayNotOpened)} />
          )}
          {state === 'mayBeLate' && (
            <Button
              label={NOTIFICATIONS.allowAlarms}
              onPress={() => notifier.openSettings?.('alarms').catch(sayNotOpened)}
            />
          )}
          {permission === 'granted' && notifier.openSettings && (
            <Button
              kind="plain"
              label={NOTIFICATIONS.openSettings}
              onPress={() => notifier.openSettings?.('notifications').catch(sayNotOpened)}
            />
          )}
        </Sheet>
      )}
    </>
  );
};

export default NotificationsRow;
