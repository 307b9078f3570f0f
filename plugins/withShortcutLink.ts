import type { ConfigPlugin } from 'expo/config-plugins';

import { NEW_TASK_LINK } from '../platform/phone/appIds';
import { withOnCreateCode } from './withOnCreateCode';

const AS_LINK = `    if (savedInstanceState == null && intent.action == "expo.modules.quickactions.SHORTCUT") {
      val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
      val link = android.net.Uri.parse("${NEW_TASK_LINK}")
      if (!isFromRecents) intent = android.content.Intent(android.content.Intent.ACTION_VIEW, link)
    }`;

/**
 * expo-quick-actions names the shortcut that opened the app only as the JavaScript starts. On Android
 * the widget or a reminder has often started that already, so there the shortcut becomes a link.
 */
const withShortcutLink: ConfigPlugin = (config) =>
  withOnCreateCode(config, { tag: 'shortcut-link', kotlin: AS_LINK, place: 'beforeSuper' });

export default withShortcutLink;
