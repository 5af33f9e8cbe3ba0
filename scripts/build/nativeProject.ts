import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';

import { runExpoBinary } from './expoCli';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

/** The parts of the generated projects that `findNativeProblems` inspects. */
export interface NativeProject {
  android: {
    mainManifest: AndroidManifest;
    releaseManifest: AndroidManifest;
    gradleProperties: string;
    /** Paths below res/, such as `raw/pulse.wav`. */
    resourcePaths: string[];
    linkedPackages: string[];
  };
  ios: {
    infoPlist: Record<string, unknown>;
    entitlements: Record<string, unknown>;
    xcodeProject: string;
    sourceFileNames: string[];
    linkedPackages: string[];
  };
}

function readLinkedPackages(projectRoot: string, platform: 'android' | 'apple'): string[] {
  const output = runExpoBinary('autolinking', ['resolve', '--platform', platform, '--json'], projectRoot);
  const { modules }: { modules: { packageName: string }[] } = JSON.parse(output);
  return modules.map(({ packageName }) => packageName);
}

export async function readNativeProject(projectRoot: string): Promise<NativeProject> {
  const sourceSetsDirectory = path.join(projectRoot, 'android/app/src');
  const readManifest = (sourceSet: string): Promise<AndroidManifest> =>
    AndroidConfig.Manifest.readAndroidManifestAsync(path.join(sourceSetsDirectory, sourceSet, 'AndroidManifest.xml'));
  const iosDirectory = IOSConfig.Paths.getSourceRoot(projectRoot);
  const readPlist = (fileName: string): Record<string, unknown> =>
    plist.parse(readFileSync(path.join(iosDirectory, fileName), 'utf8'));

  return {
    android: {
      mainManifest: await readManifest('main'),
      releaseManifest: await readManifest('release'),
      gradleProperties: readFileSync(path.join(projectRoot, 'android/gradle.properties'), 'utf8'),
      resourcePaths: readdirSync(path.join(sourceSetsDirectory, 'main/res'), { recursive: true, encoding: 'utf8' }).map(
        (resourcePath) => resourcePath.replaceAll(path.sep, '/'),
      ),
      linkedPackages: readLinkedPackages(projectRoot, 'android'),
    },
    ios: {
      infoPlist: readPlist('Info.plist'),
      entitlements: readPlist(`${path.basename(iosDirectory)}.entitlements`),
      xcodeProject: readFileSync(IOSConfig.Paths.getPBXProjectPath(projectRoot), 'utf8'),
      sourceFileNames: readdirSync(iosDirectory),
      linkedPackages: readLinkedPackages(projectRoot, 'apple'),
    },
  };
}
