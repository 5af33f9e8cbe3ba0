import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  type ExportedConfig,
  type ExportedConfigWithProps,
  type Mod,
  withEntitlementsPlist,
} from 'expo/config-plugins';

import withMonitoringService, { SERVICE_NAME } from '@/plugins/withMonitoringService';
import withOfflineRelease from '@/plugins/withOfflineRelease';
import withoutPushEntitlement from '@/plugins/withoutPushEntitlement';
import withStorageLimit from '@/plugins/withStorageLimit';

function createConfig(): ExportedConfig {
  return { name: 'Lulltide', slug: 'lulltide' };
}

async function runMod<Results>(mod: Mod<Results> | undefined, modResults: unknown, modRequest = {}) {
  const config = await mod!({ ...createConfig(), modResults, modRequest } as ExportedConfigWithProps<Results>);
  return config.modResults;
}

describe('withMonitoringService', () => {
  const otherService = { $: { 'android:name': 'OtherService' } };

  it.each([
    ['adds the typed service', [otherService]],
    ['replaces an existing declaration', [otherService, { $: { 'android:name': SERVICE_NAME } }]],
  ])('%s', async (_name, service) => {
    const { mods }: ExportedConfig = withMonitoringService(createConfig());
    const { manifest } = await runMod(mods?.android?.manifest, {
      manifest: { application: [{ $: { 'android:name': '.MainApplication' }, service }] },
    });
    expect(manifest.application?.[0].service).toMatchObject([
      otherService,
      { $: { 'android:name': SERVICE_NAME, 'android:foregroundServiceType': 'connectedDevice' } },
    ]);
  });
});

it('withOfflineRelease removes INTERNET in the release source set', async () => {
  const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'lulltide-plugin-'));
  const { mods }: ExportedConfig = withOfflineRelease(createConfig());
  await runMod(mods?.android?.dangerous, {}, { platformProjectRoot });
  const manifest = readFileSync(path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'), 'utf8');
  rmSync(platformProjectRoot, { recursive: true });

  expect(manifest).toContain('<uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>');
});

it('withoutPushEntitlement removes the entitlement that a later plugin adds', async () => {
  const { mods }: ExportedConfig = withEntitlementsPlist(withoutPushEntitlement(createConfig()), (config) => {
    config.modResults['aps-environment'] = 'development';
    return config;
  });
  expect(await runMod(mods?.ios?.entitlements, { other: true })).toEqual({ other: true });
});

describe('withStorageLimit', () => {
  it('replaces an existing limit', async () => {
    const property = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '6' };
    const { mods }: ExportedConfig = withStorageLimit(createConfig(), { sizeMb: 256 });
    expect(await runMod(mods?.android?.gradleProperties, [property])).toEqual([{ ...property, value: '256' }]);
  });

  it('rejects a size that is not a positive integer', () => {
    expect(() => withStorageLimit(createConfig(), { sizeMb: 0.5 })).toThrow('sizeMb must be a positive integer');
  });
});
