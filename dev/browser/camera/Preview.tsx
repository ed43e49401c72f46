import type { CSSProperties } from 'react';
import { useStore } from 'zustand';

import { cameraControls } from './controls';
import { DrawnPreview } from './DrawnPreview';
import { feedVideoFile } from './videoFile';
import { VideoPreview } from './VideoPreview';
import { feedWebcam } from './webcam';

const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
const MIRROR: CSSProperties = { ...FILL, transform: 'scaleX(-1)' };

export function Preview() {
  const source = useStore(cameraControls, (state) => state.source);
  const videoName = useStore(cameraControls, (state) => state.videoName);
  if (source === 'drawn') return <DrawnPreview style={FILL} />;
  if (source === 'webcam')
    return <VideoPreview feed={feedWebcam} style={MIRROR} />;
  return (
    <VideoPreview key={`file ${videoName}`} feed={feedVideoFile} style={FILL} />
  );
}
