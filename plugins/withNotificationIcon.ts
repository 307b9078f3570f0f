import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

/** Android draws a notification's icon as a silhouette, in which the app's icon would be a blob. */
const withNotificationIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const { projectRoot, platformProjectRoot } = project.modRequest;
      await cp(
        join(projectRoot, 'assets/notification-icon.png'),
        join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/notification_icon.png'),
      );
      return project;
    },
  ]);

export default withNotificationIcon;
