import type { CameraContext } from '../cameraContext';
import { STREAM_SIZES, type StreamName } from '../video/encoder';
import type { SoapOperations } from './soap';

const PAN_TILT_CONFIGURATION = `<tt:PTZConfiguration token="ptz">
  <tt:Name>PTZ</tt:Name><tt:UseCount>2</tt:UseCount><tt:NodeToken>node</tt:NodeToken>
  <tt:DefaultContinuousPanTiltVelocitySpace>http://www.onvif.org/ver10/tptz/PanTiltSpaces/VelocityGenericSpace</tt:DefaultContinuousPanTiltVelocitySpace>
</tt:PTZConfiguration>`;

function describeProfile({ model }: CameraContext, stream: StreamName): string {
  const { width, height } = STREAM_SIZES[stream];
  return `<trt:Profiles token="${stream}" fixed="true">
    <tt:Name>${stream}</tt:Name>
    <tt:VideoSourceConfiguration token="source"><tt:Name>Source</tt:Name><tt:SourceToken>sensor</tt:SourceToken></tt:VideoSourceConfiguration>
    <tt:VideoEncoderConfiguration token="${stream}-encoder">
      <tt:Encoding>H264</tt:Encoding>
      <tt:Resolution><tt:Width>${width}</tt:Width><tt:Height>${height}</tt:Height></tt:Resolution>
    </tt:VideoEncoderConfiguration>
    ${model.features.includes('panTilt') ? PAN_TILT_CONFIGURATION : ''}
  </trt:Profiles>`;
}

export function createMediaOperations(
  camera: CameraContext,
  rtspOrigin: string,
): SoapOperations {
  return {
    // ONVIF does not order profiles, so a client must not assume that the main stream is first.
    GetProfiles: () =>
      `<trt:GetProfilesResponse>${describeProfile(camera, 'sub')}${describeProfile(camera, 'main')}</trt:GetProfilesResponse>`,
    GetVideoSources: () =>
      '<trt:GetVideoSourcesResponse><trt:VideoSources token="sensor"/></trt:GetVideoSourcesResponse>',
    GetStreamUri: ({ parameters }) =>
      `<trt:GetStreamUriResponse><trt:MediaUri><tt:Uri>${rtspOrigin}/${parameters.ProfileToken}</tt:Uri></trt:MediaUri></trt:GetStreamUriResponse>`,
  };
}
