import { Dimensions, type ScaledSize } from 'react-native';

const DEFAULT_WINDOW = Dimensions.get('window');

/** Applies until the next test starts. */
export function setWindowDimensions(values: Partial<ScaledSize>) {
  Dimensions.set({ window: { ...DEFAULT_WINDOW, ...values } });
}

beforeEach(() => setWindowDimensions({}));
