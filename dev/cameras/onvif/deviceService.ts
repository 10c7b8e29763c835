import { type CameraContext, getCameraTime } from '../cameraContext';
import { NAMESPACES, type SoapOperations } from './soap';

const SERVICES = {
  device: NAMESPACES.tds,
  media: NAMESPACES.trt,
  event: NAMESPACES.tev,
};

export function createDeviceOperations(camera: CameraContext): SoapOperations {
  return {
    GetSystemDateAndTime() {
      const time = getCameraTime(camera);
      return `<tds:GetSystemDateAndTimeResponse><tds:SystemDateAndTime>
        <tt:DateTimeType>Manual</tt:DateTimeType><tt:DaylightSavings>false</tt:DaylightSavings>
        <tt:UTCDateTime>
          <tt:Time><tt:Hour>${time.getUTCHours()}</tt:Hour><tt:Minute>${time.getUTCMinutes()}</tt:Minute><tt:Second>${time.getUTCSeconds()}</tt:Second></tt:Time>
          <tt:Date><tt:Year>${time.getUTCFullYear()}</tt:Year><tt:Month>${time.getUTCMonth() + 1}</tt:Month><tt:Day>${time.getUTCDate()}</tt:Day></tt:Date>
        </tt:UTCDateTime>
      </tds:SystemDateAndTime></tds:GetSystemDateAndTimeResponse>`;
    },

    GetServices({ origin }) {
      const services = Object.entries(SERVICES).map(
        ([name, namespace]) => `<tds:Service>
          <tds:Namespace>${namespace}</tds:Namespace><tds:XAddr>${origin}/onvif/${name}_service</tds:XAddr>
          <tds:Version><tt:Major>2</tt:Major><tt:Minor>60</tt:Minor></tds:Version>
        </tds:Service>`,
      );
      return `<tds:GetServicesResponse>${services.join('')}</tds:GetServicesResponse>`;
    },

    GetDeviceInformation() {
      const { manufacturer, model, firmware } = camera.model;
      return `<tds:GetDeviceInformationResponse>
        <tds:Manufacturer>${manufacturer}</tds:Manufacturer><tds:Model>${model}</tds:Model>
        <tds:FirmwareVersion>${firmware}</tds:FirmwareVersion>
        <tds:SerialNumber>SIM0001</tds:SerialNumber><tds:HardwareId>SIM</tds:HardwareId>
      </tds:GetDeviceInformationResponse>`;
    },
  };
}
