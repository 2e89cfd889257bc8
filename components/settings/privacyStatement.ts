import type {IconName} from 'components/core';

export interface PrivacyTopic {
  icon: IconName;
  title: string;
  paragraphs: string[];
}

/** Describes storage/. Update it whenever a stored field is added. */
export const STORAGE_TOPICS: PrivacyTopic[] = [
  {
    icon: 'location-outline',
    title: 'Saved locations',
    paragraphs: [
      'The name, coordinates, forecast area and last weather of each location you save, with your station and monitoring choices. Deleting a location deletes all of this, and its briefings.',
    ],
  },
  {
    icon: 'navigate-outline',
    title: 'Your current location',
    paragraphs: [
      'Your position is read only while Fairvane is open. Its coordinates stay in memory and are never saved.',
      'So that offline weather and alerts work, Fairvane does save the general area: the nearest town, the zone and county codes, the forecast office, the time zone and the last weather, which names its station. A move replaces them. If you turn location access off, they are erased the next time you open Fairvane. While you monitor your current location, its last zone and county codes can be kept even then, so that its alerts continue. Turn off Monitor alerts to erase them.',
    ],
  },
  {
    icon: 'options-outline',
    title: 'Settings and notifications',
    paragraphs: [
      'Your settings and briefings. With alert monitoring, also your push token, the time of the last check, and the recent alerts you were notified of, with their zone codes, so that none repeats.',
      'Recent radar images are kept in a temporary cache. Your searches are not saved.',
    ],
  },
  {
    icon: 'cloud-offline-outline',
    title: 'Backups',
    paragraphs: [
      'This data is left out of iCloud and Google backups. Uninstalling Fairvane erases it from your phone.',
    ],
  },
];

/** Describes every request that leaves the phone. Update it whenever a request or one of its fields is added. */
export const RECIPIENT_TOPICS: PrivacyTopic[] = [
  {
    icon: 'partly-sunny-outline',
    title: 'National Weather Service',
    paragraphs: [
      'The coordinates of your current and saved locations, to four decimals (about 35 feet), their forecast areas and stations, and the area you view on the radar.',
      'When you pause while searching, it also gets the coordinates of the top result, so that its forecast opens sooner. It never gets what you type.',
    ],
  },
  {
    icon: 'leaf-outline',
    title: 'Open-Meteo',
    paragraphs: [
      'For air quality, coordinates rounded to one decimal (about 7 miles). Its server logs can contain them and are kept for 90 days.',
    ],
  },
  {
    icon: 'home-outline',
    title: 'US Census Bureau',
    paragraphs: [
      'The text of a search, only when it matches no city or ZIP code and you submit it as an address. Cities and ZIP codes are searched on your phone.',
    ],
  },
  {
    icon: 'map-outline',
    title: 'Google Maps',
    paragraphs: [
      'Google’s map software draws the maps on Radar and in an alert’s details. Google receives the area you view, which starts at your location. It can also collect your device model, an identifier of its own, crash reports and how you move the map.',
    ],
  },
  {
    icon: 'radio-outline',
    title: 'The alert relay',
    paragraphs: [
      'Nothing until you turn on Monitor alerts. Then Fairvane’s relay stores your push token, the zone and county codes of the monitored locations, the date of your last contact, and which alerts it sent you. It never gets coordinates or names.',
      'It deletes your token and codes when you stop monitoring every location, or after a year without contact. Without a relay, your phone asks the National Weather Service itself.',
    ],
  },
  {
    icon: 'notifications-outline',
    title: 'Apple and Google push services',
    paragraphs: [
      'Apple on iPhone, or Google on Android, issues the push token and carries the relay’s alerts to your phone. It sees the token and each alert, which names the warned area. Briefings are made on your phone and do not pass through either.',
    ],
  },
];
