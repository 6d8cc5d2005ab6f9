import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

// expo-location looks for this name too, for the courier's notification.
const DRAWABLE = 'app/src/main/res/drawable/notification_icon.xml';

/** Android draws only the outline of a status-bar icon, so the launcher's would be a blank disc. */
const withNotificationIcon: ConfigPlugin<{ icon: string }> = (config, { icon }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await cp(join(projectRoot, icon), join(platformProjectRoot, DRAWABLE));
      return mod;
    },
  ]);

export default withNotificationIcon;
