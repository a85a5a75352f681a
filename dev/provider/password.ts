/** Every account at the development providers has it. */
export const PASSWORD = 'hourwell';
