export const CALCULATOR_TYPES = ['extraLesson', 'duty', 'travel', 'raise', 'overtime', 'leave'];

// 'shifts' is the calendar; every other tool is a calculator.
const HOME_TOOLS = {
    teacher: ['extraLesson', 'duty', 'raise', 'leave'],
    health: ['duty', 'overtime', 'raise', 'leave'],
    police: ['shifts', 'travel', 'overtime', 'leave'],
    admin: ['raise', 'leave', 'overtime', 'travel'],
};

export const getHomeTools = profession => HOME_TOOLS[profession];
