export interface PhotoCapture {}
