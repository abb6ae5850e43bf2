import { streamToFfmpeg } from '../../shared/ffmpeg';
import { FRAMES_PER_SECOND } from '../poses/clip';
import type { Scene } from '../scene/scene';
import { VIDEO_SIZE } from './formats';
import { generateVideoFrames } from './videoFrames';

const FFMPEG_ARGUMENTS = [
  `-f rawvideo -pix_fmt rgb24 -s ${VIDEO_SIZE.width}x${VIDEO_SIZE.height} -r ${FRAMES_PER_SECOND} -i -`,
  '-filter_threads 1',
  '-vf scale=out_color_matrix=bt709:out_range=tv:flags=accurate_rnd+full_chroma_int,format=yuv420p',
  // A loop is only ever played from its start, so it needs one keyframe.
  '-c:v libx264 -threads 1 -profile:v main -level 3.1 -preset slow -tune animation -crf 27 -g 600 -sc_threshold 0',
  '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -color_range tv',
  '-movflags +faststart -an',
].flatMap(group => group.split(' '));

export async function writeVideo(scene: Scene, filePath: string): Promise<void> {
  await streamToFfmpeg([...FFMPEG_ARGUMENTS, filePath], generateVideoFrames(scene));
}
