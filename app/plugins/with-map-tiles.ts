import { existsSync } from 'node:fs';
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { IOSConfig, withDangerousMod, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

const FOLDER = 'tiles';

async function copyTiles(from: string, intoParent: string): Promise<void> {
  if (!existsSync(from)) throw new Error(`There are no map tiles in ${from}: run "npm run tiles" first`);
  await rm(join(intoParent, FOLDER), { recursive: true, force: true });
  await cp(from, join(intoParent, FOLDER), { recursive: true });
}

type TilesPlugin = ConfigPlugin<{ tiles: string }>;

const withAndroidTiles: TilesPlugin = (config, { tiles }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await copyTiles(join(projectRoot, tiles), join(platformProjectRoot, 'app/src/main/assets'));
      return mod;
    },
  ]);

const withIosTiles: TilesPlugin = (config, { tiles }) =>
  withXcodeProject(config, async (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const groupName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    await copyTiles(join(projectRoot, tiles), join(platformProjectRoot, groupName));
    // Xcode copies a folder that is itself the resource whole, keeping its z/x/y layout.
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: `${groupName}/${FOLDER}`,
      groupName,
      // eslint-disable-next-line @typescript-eslint/no-unsafe-assignment -- the xcode package has no types
      project: mod.modResults,
      isBuildFile: true,
    });
    return mod;
  });

/** Puts the map's tiles among the app's native files, where the map view reads them without a network. */
const withMapTiles: TilesPlugin = (config, options) =>
  withIosTiles(withAndroidTiles(config, options), options);

export default withMapTiles;
