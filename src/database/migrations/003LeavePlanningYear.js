// plannedInYear is the year in which a leave was saved, if the leave ends in a later year.
export const leavePlanningYear = [{ sql: 'ALTER TABLE leaves ADD COLUMN plannedInYear INTEGER' }];
