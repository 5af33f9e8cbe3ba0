export interface AudioPlayer {
  /** While monitoring, playback mixes with other audio; otherwise it takes the lock-screen controls. */
  setMonitoringActive(isActive: boolean): Promise<void>;
}
