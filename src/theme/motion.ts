/** Reanimated skips all of these animations when the system asks for reduced motion. */
export const pressTiming = { duration: 100 };
export const exitTiming = { duration: 180 };
export const progressTiming = { duration: 500 };
export const slideSpring = { damping: 28, stiffness: 300, mass: 1 };
