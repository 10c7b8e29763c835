import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { ApiClient } from '../../dev/api/apiClient';

export const SAMPLES_DIRECTORY = path.join(import.meta.dirname, 'samples');

/** How to open a sample, and what it has to show. Its credentials are valid only in the sample's own database. */
export interface SampleManifest {
  createdAt: string;
  ownerToken: string;
  agentToken: string;
  safeWord: string;
  pairingCode: string;
  /** The RTSP and HTTP ports that the hub's files name for the simulated camera. */
  cameraPorts: string[];
  ids: {
    locationId: string;
    deviceId: string;
    eventId: string;
    caseId: string;
  };
  /** An event that only the hub has. */
  spooledEventId: string;
  answers: Record<string, unknown>;
}

const RECORDED_ROUTES = [
  'getProfile',
  'getSubscription',
  'listPasskeys',
  'listNotificationPrefs',
  'listLocations',
  'listMembers',
  'listScheduleRules',
  'listHistory',
  'listHubs',
  'listDevices',
  'listZones',
  'listEvents',
  'getEvent',
  'getMonitoring',
  'listCases',
] as const;

/** Leaves out signed URLs, which depend on the server's address and key. */
export async function readAnswers(
  owner: ApiClient,
  params: SampleManifest['ids'],
) {
  const answers: SampleManifest['answers'] = {};
  for (const routeName of RECORDED_ROUTES) {
    const text = JSON.stringify(
      await owner.call(routeName, { params, query: {} }),
    );
    answers[routeName] = JSON.parse(text, (key, value) =>
      /url$/i.test(key) ? undefined : value,
    );
  }
  return answers;
}

export function listCameraPorts(camera: {
  mainStreamUrl: string;
  onvifUrl: string;
}) {
  return [camera.mainStreamUrl, camera.onvifUrl].map(url => new URL(url).port);
}

export function listSamples() {
  return readdirSync(SAMPLES_DIRECTORY)
    .filter(name => /^v\d+$/.test(name))
    .map(name => {
      const directory = path.join(SAMPLES_DIRECTORY, name);
      const readText = (fileName: string) =>
        readFileSync(path.join(directory, fileName), 'utf8');
      return {
        name,
        directory,
        readText,
        manifest: JSON.parse(readText('manifest.json')) as SampleManifest,
        appStorage: JSON.parse(readText('appStorage.json')) as Record<
          string,
          string
        >,
      };
    });
}
