export {classifyContactPair, getCommonMatchKeys} from './classifyContactPair';
export * from './detailChanges';
export {
  containsDraft,
  exceedsValueLimits,
  hasSameDetails,
  pickContactDetails,
} from './detailFields';
export * from './deviceIdentity';
export * from './deviceRecords';
export * from './duplicateKeys';
export * from './mergeDetails';
export {getNameKey, hasSameName} from './names';
export * from './reviewCause';
export * from './undoPeriod';
