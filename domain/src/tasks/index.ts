export * from './duePresets';
export * from './reminderPlan';
export * from './task';
export * from './taskForms';
