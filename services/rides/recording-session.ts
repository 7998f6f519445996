import { MINUTE_MS } from '@/domain/dates';
import type { LocationFix } from '@/domain/location-fix';
import { LiveTrack } from '@/domain/rides/live-track';
import {
  closeRange,
  getDurationLimitAt,
  getRecordedRanges,
  openRange,
  type Recording,
  type StopReason,
} from '@/domain/rides/recording';
import { normalizeFixes } from '@/domain/rides/sampling';
import { buildTrack, isInRange, MAX_SAMPLE_COUNT } from '@/domain/rides/track';

import type { LiveRideState, RecorderPhase } from './recording-state';
import type { RecordingWriter, StoredRecording } from './recording-storage';

/** After a process restart, fixes that follow a longer silence no longer belong to the ride. */
const MAX_RESTART_GAP_MS = 30 * MINUTE_MS;

/** The state machine of one unsaved ride. It queues its changes in `writer` and does no I/O. */
export class RecordingSession {
  readonly writer: RecordingWriter;
  private readonly fixes: LocationFix[];
  private readonly liveTrack = new LiveTrack();
  private recording: Recording;
  private state: RecorderPhase;
  private lastActivityMs: number;
  private lastReceivedFix: LocationFix | null = null;

  constructor(
    { recording, fixes, writer }: StoredRecording,
    private isInterrupted: boolean,
  ) {
    this.writer = writer;
    this.recording = recording;
    this.fixes = normalizeFixes(fixes);
    this.lastActivityMs = Math.max(recording.openedAt ?? 0, this.fixes.at(-1)?.timestampMs ?? 0);
    this.state = this.createState();
    getRecordedRanges(recording, Infinity).forEach((range, index) => {
      for (const fix of this.fixes) if (isInRange(fix, range)) this.liveTrack.addFix(fix);
      if (index < recording.closedRanges.length) this.liveTrack.endSegment();
    });
  }

  /** Returns the same object until the phase or the recording changes. */
  getState(): RecorderPhase {
    return this.state;
  }

  getLiveState(): LiveRideState {
    const { liveTrack, lastReceivedFix } = this;
    return { ...liveTrack.getTotals(), route: liveTrack.getRoute(), lastFix: lastReceivedFix };
  }

  /** An interrupted ride still needs updates for a while, because the OS may deliver them again. */
  needsUpdates(nowMs: number): boolean {
    if (this.state.phase === 'interrupted')
      return nowMs - this.lastActivityMs <= MAX_RESTART_GAP_MS;
    return this.state.phase === 'recording';
  }

  /** Keeps the fixes that lie in a recorded range, however late they arrive. */
  addFixes(batch: readonly LocationFix[], nowMs: number): void {
    const ranges = getRecordedRanges(this.recording, Infinity);
    const previousFixCount = this.fixes.length;
    for (const fix of normalizeFixes(batch)) {
      if (this.isInterrupted && fix.timestampMs - this.lastActivityMs > MAX_RESTART_GAP_MS) break;
      if (ranges.some((range) => isInRange(fix, range))) this.addFix(fix);
    }
    this.writer.queueFixes(this.fixes.slice(previousFixCount));
    this.lastReceivedFix = batch.at(-1) ?? this.lastReceivedFix;

    if (this.state.phase === 'stopped') {
      if (this.fixes.length > previousFixCount) this.state = this.createState();
    } else if (this.state.phase === 'interrupted' && this.needsUpdates(nowMs)) {
      this.isInterrupted = false;
      this.state = this.createState();
    }
    const limitReason = this.state.phase === 'recording' && this.getReachedLimit(nowMs);
    if (limitReason) this.stop(nowMs, limitReason);
  }

  getReachedLimit(nowMs: number): StopReason | null {
    if (nowMs >= getDurationLimitAt(this.recording)) return 'durationLimit';
    return this.liveTrack.getSampleCount() >= MAX_SAMPLE_COUNT ? 'sampleLimit' : null;
  }

  pause(nowMs: number): void {
    this.setRecording(this.endRange(nowMs));
  }

  resume(nowMs: number): void {
    const recording = openRange(this.endRange(nowMs), nowMs);
    this.lastActivityMs = Math.max(this.lastActivityMs, recording.openedAt ?? 0);
    this.setRecording(recording);
  }

  stop(nowMs: number, stopReason: StopReason): void {
    this.setRecording({ ...this.endRange(nowMs), stopReason });
  }

  acknowledgeLongRide(nowMs: number): void {
    this.setRecording({ ...this.recording, longRideAcknowledgedAt: nowMs });
  }

  private addFix(fix: LocationFix): void {
    this.fixes.push(fix);
    this.lastActivityMs = Math.max(this.lastActivityMs, fix.timestampMs);
    if (fix.timestampMs >= (this.recording.openedAt ?? Infinity)) this.liveTrack.addFix(fix);
  }

  /** An interrupted range ends at its last fix. The receiver's clock may be ahead of `nowMs`. */
  private endRange(nowMs: number): Recording {
    const endedAt = this.isInterrupted ? this.lastActivityMs : Math.max(nowMs, this.lastActivityMs);
    this.isInterrupted = false;
    this.liveTrack.endSegment();
    return closeRange(this.recording, endedAt);
  }

  private setRecording(recording: Recording): void {
    this.recording = recording;
    this.writer.queueHeader(recording);
    this.state = this.createState();
  }

  private createState(): RecorderPhase {
    const { recording } = this;
    if (recording.stopReason) {
      const track = buildTrack(this.fixes, recording.closedRanges);
      return { phase: 'stopped', recording, track };
    }
    if (recording.openedAt === null) return { phase: 'paused', recording };
    return { phase: this.isInterrupted ? 'interrupted' : 'recording', recording };
  }
}
