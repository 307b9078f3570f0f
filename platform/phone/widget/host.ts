import { ExtensionStorage } from '@bacons/apple-targets';
import { Platform } from 'react-native';

import type { WidgetHost } from '@Types/widget';

import { APP_GROUP } from '../appIds';
import { createAndroidWidgetHost } from './androidHost';
import { createSharedStorageHost } from './sharedStorageHost';

export const createPhoneWidgetHost = (): WidgetHost =>
  Platform.OS === 'ios'
    ? createSharedStorageHost(new ExtensionStorage(APP_GROUP), () =>
        ExtensionStorage.reloadWidget(),
      )
    : createAndroidWidgetHost();
