import type { Device, Label, LocationInput } from '@lintel/domain';
import type { ActionName } from '../cameras/scenes/actions';
import type { SimulatedCameraOptions } from '../cameras/simulatedCamera';

export const SAMPLE_OWNER = {
  email: 'owner@example.com',
  displayName: 'Alex Rivera',
};
export const SAMPLE_MEMBER = {
  email: 'member@example.com',
  displayName: 'Sam Rivera',
};

export interface SampleEvent {
  hoursAgo: number;
  action: ActionName;
  labels: Label[];
}

export interface SampleCamera
  extends
    Pick<Device, 'name' | 'type' | 'placement'>,
    Required<Pick<SimulatedCameraOptions, 'model' | 'scene'>> {
  events: SampleEvent[];
}

interface SampleHome {
  location: LocationInput;
  cameras: SampleCamera[];
}

export const SAMPLE_HOMES: SampleHome[] = [
  {
    location: {
      name: 'Maple Street',
      timeZone: 'America/New_York',
      countryCode: 'US',
      dispatchAddress: '100 Example Street, Springfield',
    },
    cameras: [
      {
        name: 'Front Door',
        type: 'doorbell',
        placement: 'outdoor',
        model: 'reolinkDoorbell',
        scene: 'porch',
        events: [
          { hoursAgo: 1.2, action: 'personLeft', labels: ['person'] },
          { hoursAgo: 2.7, action: 'package', labels: ['person', 'package'] },
          { hoursAgo: 22.9, action: 'personRight', labels: ['ring', 'person'] },
          { hoursAgo: 51.4, action: 'package', labels: ['person', 'package'] },
          { hoursAgo: 70.1, action: 'personLeft', labels: ['ring', 'person'] },
        ],
      },
      {
        name: 'Driveway',
        type: 'floodlight',
        placement: 'outdoor',
        model: 'amcrestFloodlight',
        scene: 'driveway',
        events: [
          { hoursAgo: 6.3, action: 'vehicle', labels: ['vehicle'] },
          { hoursAgo: 30.4, action: 'vehicle', labels: ['vehicle'] },
          { hoursAgo: 54.2, action: 'vehicle', labels: ['vehicle'] },
        ],
      },
      {
        name: 'Living Room',
        type: 'camera',
        placement: 'indoor',
        model: 'onvifPanTilt',
        scene: 'livingRoom',
        events: [],
      },
      {
        name: 'Back Yard',
        type: 'camera',
        placement: 'outdoor',
        model: 'onvifCamera',
        scene: 'backYard',
        events: [],
      },
    ],
  },
  {
    location: {
      name: 'Lake Cabin',
      timeZone: 'America/Toronto',
      countryCode: 'CA',
      dispatchAddress: '7 Example Lane, Muskoka',
    },
    cameras: [
      {
        name: 'Garden',
        type: 'camera',
        placement: 'outdoor',
        model: 'onvifCamera',
        scene: 'garden',
        events: [
          { hoursAgo: 28.1, action: 'animal', labels: ['animal'] },
          { hoursAgo: 61.8, action: 'animal', labels: ['animal'] },
        ],
      },
    ],
  },
];

/** The cameras beside the hub that is left unpaired. */
export const SPARE_CAMERAS: SampleCamera[] = [
  {
    name: 'Amcrest doorbell',
    type: 'doorbell',
    model: 'amcrestDoorbell',
    scene: 'porch',
    placement: 'outdoor',
    events: [],
  },
  {
    name: 'Reolink floodlight',
    type: 'floodlight',
    model: 'reolinkFloodlight',
    scene: 'backYard',
    placement: 'outdoor',
    events: [],
  },
];
