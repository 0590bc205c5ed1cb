export * from './dueLabels';
export * from './duePresets';
export * from './reminderPlan';
export * from './taskForms';
