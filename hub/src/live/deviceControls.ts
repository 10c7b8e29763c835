import {
  SECOND_MS,
  SIREN_DURATION_SEC,
  type ControlState,
} from '@lintel/domain';
import PQueue from 'p-queue';
import type { Logger } from 'pino';
import type { CameraDriver } from '../cameras/cameraDriver';

const SIREN_STOP_RETRY_MS = 5000;

/** Switches one camera's siren and light, in order, and stops the siren by itself. */
export class DeviceControls {
  private readonly requests = new PQueue({ concurrency: 1 });
  /** Null until the camera has confirmed a command. */
  private sirenOn: boolean | null = null;
  private lightOn = false;
  private sirenDeadlineMs = 0;
  private stopTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly driver: Pick<CameraDriver, 'setSiren' | 'setLight'>,
    private readonly logger: Logger,
  ) {}

  getState(): ControlState {
    const remainingMs = this.sirenOn
      ? this.sirenDeadlineMs - performance.now()
      : 0;
    return {
      sirenOn: this.sirenOn ?? false,
      sirenRemainingSec: Math.ceil(Math.max(remainingMs, 0) / SECOND_MS),
      lightOn: this.lightOn,
    };
  }

  setSiren(on: boolean): Promise<void> {
    return this.requests.add(async () => {
      if (on) {
        // Scheduled first: the siren can start although the camera's answer is lost.
        this.scheduleSirenStop(SIREN_DURATION_SEC * SECOND_MS);
        this.sirenDeadlineMs =
          performance.now() + SIREN_DURATION_SEC * SECOND_MS;
      }
      await this.driver.setSiren(on);
      this.sirenOn = on;
      if (!on) {
        this.cancelSirenStop();
      }
    });
  }

  /**
   * Stops a siren that a hub started before it crashed or lost power: some cameras sound
   * until they are told to stop. Does nothing once the siren's state is known.
   */
  resetSiren(): Promise<void> {
    return this.requests.add(async () => {
      if (this.sirenOn !== null || this.stopTimer) {
        return;
      }
      try {
        await this.driver.setSiren(false);
        this.sirenOn = false;
      } catch (error) {
        this.logger.warn({ err: error }, 'Cannot reset the siren');
      }
    });
  }

  setLight(on: boolean): Promise<void> {
    return this.requests.add(async () => {
      await this.driver.setLight(on);
      this.lightOn = on;
    });
  }

  async close(): Promise<void> {
    if (this.stopTimer) {
      await this.stopSiren();
      this.cancelSirenStop();
    }
  }

  private async stopSiren(): Promise<void> {
    try {
      await this.setSiren(false);
    } catch (error) {
      this.logger.warn({ err: error }, 'Cannot stop the siren');
      this.scheduleSirenStop(SIREN_STOP_RETRY_MS);
    }
  }

  private scheduleSirenStop(delayMs: number): void {
    clearTimeout(this.stopTimer);
    this.stopTimer = setTimeout(() => void this.stopSiren(), delayMs);
  }

  private cancelSirenStop(): void {
    clearTimeout(this.stopTimer);
    this.stopTimer = undefined;
  }
}
