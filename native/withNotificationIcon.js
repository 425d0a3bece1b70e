const { copyFile, mkdir } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

// The 96 px source is 24 dp at this density; Android scales it down for the others.
const DRAWABLE_DIRECTORY = 'app/src/main/res/drawable-xxxhdpi';

/**
 * Adds the `notification_icon` drawable, because Notifee has no config plugin.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ icon: string }>}
 */
const withNotificationIcon = (config, { icon }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, DRAWABLE_DIRECTORY);
      await mkdir(outputDirectory, { recursive: true });
      await copyFile(
        path.join(projectRoot, icon),
        path.join(outputDirectory, 'notification_icon.png'),
      );
      return modConfig;
    },
  ]);

module.exports = withNotificationIcon;
