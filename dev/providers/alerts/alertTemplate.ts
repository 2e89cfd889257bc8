import type {ZoneType} from 'dev/providers/nws/wireFormat';

/** The local names and times that a template's text can use. */
export interface AlertTextContext {
  officeId: string;
  officeCity: string;
  town: string;
  /** `Tulsa County`, or `Creek, Osage and Tulsa Counties`. */
  counties: string;
  /** `132 PM CDT` for a polygon alert, else `4 PM CDT Tuesday`. */
  onset: string;
  end: string;
}

/** An alert without an area or a time. A test can vary one: `{...windAdvisory, instruction: null}`. */
export interface AlertTemplate {
  event: string;
  severity: 'Extreme' | 'Severe' | 'Moderate' | 'Minor' | 'Unknown';
  certainty: 'Observed' | 'Likely' | 'Possible' | 'Unknown';
  urgency: 'Immediate' | 'Expected' | 'Future' | 'Unknown';
  /** Phenomenon and significance, such as `TO.W`. An alert without VTEC has `expires` but no `ends`. */
  vtec: string | null;
  /** Templates with the same `vtec` are messages of one event, unless this number differs. */
  eventNumberOffset?: number;
  zoneType: ZoneType;
  /**
   * An alert with a polygon names one county. It contains all of it, or only the edge that is farthest from its town.
   * An alert without one names a group of neighboring counties.
   */
  polygon?: 'wholeCounty' | 'countyEdge';
  /** Without it, the alert is in effect when it is sent. */
  startsInHours?: number;
  endsInHours: number;
  /** Default: the end of the hazard. */
  expiresInHours?: number;
  parameters?: Record<string, string[]>;
  /** Returns the paragraphs of the description. */
  createParagraphs: (context: AlertTextContext) => string[];
  instruction: string | null;
}
