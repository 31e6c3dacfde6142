const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Writes `contents` to `filePath`, which is relative to the generated android directory. */
module.exports = function withAndroidFile(config, { filePath, contents }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const absolutePath = path.join(modConfig.modRequest.platformProjectRoot, filePath);
      await fs.mkdir(path.dirname(absolutePath), { recursive: true });
      await fs.writeFile(absolutePath, contents);
      return modConfig;
    },
  ]);
};
