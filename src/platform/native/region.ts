import {DEFAULT_REGION_CODE, isSupportedRegion} from '@pitchfolio/domain';
import {getCountry, getLocales} from 'react-native-localize';
import type {RegionAdapter} from '../adapters';

export const regionAdapter: RegionAdapter = {
  getRegionCode() {
    // getCountry() returns "UN" for Latin America, which has no numbering plan.
    const regionCodes = [getCountry(), ...getLocales().map(locale => locale.countryCode)];
    return regionCodes.find(isSupportedRegion) ?? DEFAULT_REGION_CODE;
  },
};
