/** The contract between the game and everything that writes, draws or sings. */

export const MOODS = ['happy', 'dark', 'absurd', 'tender', 'epic', 'chill'] as const;
export type Mood = (typeof MOODS)[number];

export const SEED_TYPES = ['prompt', 'photo', 'news'] as const;
export type SeedType = (typeof SEED_TYPES)[number];

export const AWARD_NAMES = ['gold', 'silver', 'bronze'] as const;
export type AwardName = (typeof AWARD_NAMES)[number];

export const SONG_SECTIONS = ['verse', 'chorus', 'bridge', 'outro'] as const;
export type SongSection = (typeof SONG_SECTIONS)[number];

/** The style id of a story's first song, whose arrangement depends on the mood. */
export const ORIGINAL_STYLE = 'original';

/** Equal inputs with an equal `randomSeed` (a 32-bit integer) give equal outputs. */
export interface SeededInput {
  randomSeed: number;
}

export interface StoryInput extends SeededInput {
  sentences: string[];
}

export interface SummarizedStoryInput extends StoryInput {
  title: string;
  mood: Mood;
}

export interface OpenerInput extends SeededInput {
  seedType: SeedType;
  /** The prompt, the photo caption (may be empty) or the news text (may contain real names). */
  seedText: string;
  photoDescription?: PhotoDescription;
}

export interface Opener {
  text: string;
  /** The public line that represents the room. For a news seed it contains no real name. */
  seedLine: string;
}

/** Both scores range from 0 to 1. */
export interface SentenceScores {
  predictabilityScore: number;
  qualityScore: number;
}

export interface Summary {
  title: string;
  recap: string;
  mood: Mood;
}

export interface Narrator {
  generateOpener(input: OpenerInput): Promise<Opener>;
  /** `previousSentences` holds the most recent sentences, oldest first. */
  scoreSentence(input: { previousSentences: string[]; text: string }): Promise<SentenceScores>;
  generateTwist(input: StoryInput): Promise<{ text: string }>;
  generateContinuation(input: StoryInput): Promise<{ text: string }>;
  generatePrompt(input: SeededInput): Promise<{ text: string }>;
  generateSummary(input: StoryInput & { writerCount?: number }): Promise<Summary>;
  generateCitation(
    input: StoryInput & { sentenceIndex: number; awardName: AwardName },
  ): Promise<{ text: string }>;
}

export interface Moderator {
  moderateText(input: { text: string }): Promise<{ isAllowed: boolean }>;
}

export type PhotoRejectionReason = 'unsupportedFormat' | 'corrupt' | 'tooManyPixels' | 'explicit';

/** An accepted `image` is an upright JPEG without metadata. */
export type PreparedPhoto =
  { isAccepted: true; image: Uint8Array } | { isAccepted: false; reason: PhotoRejectionReason };

export interface PhotoDescription {
  /** Singular English nouns, most confident first; `confidence` ranges from 0 to 1. */
  objects: { noun: string; confidence: number }[];
  /** An English colour adjective, such as "orange". */
  colorName: string;
  light: 'dark' | 'dim' | 'soft' | 'bright';
}

export interface PhotoAnalyzer {
  preparePhoto(input: { image: Uint8Array }): Promise<PreparedPhoto>;
  describePhoto(input: { image: Uint8Array }): Promise<PhotoDescription>;
}

export interface TimedText {
  text: string;
  startMs: number;
  endMs: number;
}

export interface LyricLine extends TimedText {
  section: SongSection;
  wordTimings: TimedText[];
}

export interface SongStyleSummary {
  id: string;
  name: string;
  description: string;
}

/** `randomSeed` fixes the lyrics and melody, so every version of a story shares it. */
export interface SongInput extends SummarizedStoryInput {
  /** `ORIGINAL_STYLE` or an id from `listRemixStyles`. */
  style: string;
  /** Varies the arrangement between versions in the same style. */
  arrangementSeed: number;
  /** Indexes into `sentences`, gold first. */
  awardedIndexes: number[];
  twistIndexes: number[];
  includeVocalStem?: boolean;
}

export interface Song {
  /** AAC in an M4A container. */
  audio: Uint8Array;
  durationSec: number;
  lyrics: LyricLine[];
  /** Evenly spaced amplitudes from 0 to 1. */
  waveformPeaks: number[];
  /** A WAV of the lead vocal alone on the song's timeline, if `includeVocalStem` is set. */
  vocalStem?: Uint8Array;
}

export interface SongGenerator {
  listRemixStyles(): Promise<SongStyleSummary[]>;
  generateSong(input: SongInput): Promise<Song>;
}

/** All images are JPEG. */
export interface Cover {
  image: Uint8Array;
  /** `image` without the title. */
  artwork: Uint8Array;
  thumbnail: Uint8Array;
  /** A Base64 ThumbHash of `artwork`. */
  placeholderHash: string;
  /** `#RRGGBB`. */
  dominantColor: string;
  subjects: string[];
}

export interface Illustration {
  /** A square JPEG. */
  image: Uint8Array;
  caption: string;
}

export interface ImageGenerator {
  generateCover(input: SummarizedStoryInput): Promise<Cover>;
  generateIllustrations(input: SummarizedStoryInput): Promise<Illustration[]>;
}

export interface VideoClip {
  /** H.264 and AAC in an MP4 container. */
  video: Uint8Array;
  /** A JPEG still. */
  poster: Uint8Array;
  durationSec: number;
}

export interface VideoInput extends SummarizedStoryInput {
  song: Pick<Song, 'audio' | 'lyrics'>;
  /** The `randomSeed` of the story's cover, which the closing card shows. Default: `randomSeed`. */
  coverSeed?: number;
}

export interface VideoGenerator {
  generateVideo(input: VideoInput): Promise<VideoClip>;
}

export interface Generator
  extends Narrator, Moderator, PhotoAnalyzer, SongGenerator, ImageGenerator, VideoGenerator {
  close(): Promise<void>;
}
