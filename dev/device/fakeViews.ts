import {FakeTimePicker} from 'dev/notifications/FakeTimePicker';
import {FakeMapView} from 'dev/radar/FakeMapView';
import type {NativeViews} from 'services/nativeViews';

export const FAKE_VIEWS: NativeViews = {MapView: FakeMapView, TimePicker: FakeTimePicker};
