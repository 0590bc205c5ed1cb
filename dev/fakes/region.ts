import type {RegionAdapter} from '../../src/platform';

export interface FakeRegionAdapter extends RegionAdapter {
  /** The region starts as `US`. */
  setRegionCode(regionCode: string): void;
}

export function createFakeRegionAdapter(): FakeRegionAdapter {
  let regionCode = 'US';
  return {
    getRegionCode: () => regionCode,
    setRegionCode(nextRegionCode) {
      regionCode = nextRegionCode;
    },
  };
}
