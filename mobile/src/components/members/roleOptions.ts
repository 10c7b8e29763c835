import type { Role } from '@lintel/domain';
import type { Option } from '../common';

export const ROLE_OPTIONS: Record<Role, Option<Role>> = {
  member: {
    value: 'member',
    title: 'Member',
    subtitle: 'Arms and disarms, watches video and calls for help',
    icon: 'person',
  },
  owner: {
    value: 'owner',
    title: 'Owner',
    subtitle:
      'Also manages devices, routines and people, and can delete the location',
    icon: 'admin-panel-settings',
  },
};
