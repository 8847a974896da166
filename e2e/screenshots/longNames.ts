export const LONG_PROJECT_NAME = 'Mill Lane park and the old waterworks, phase two';
export const LONG_SHEET_NAME = 'Survey of the ground floor and the yard';
