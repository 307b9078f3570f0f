export const NO_GOAL_NAME = 'No goal';
