/** Phrases and abbreviations that pilots use, each rewritten to one spelling. Applied in order. */
export const PHRASE_REWRITES: readonly (readonly [RegExp, string])[] = [
  [/\b(ico|(idle )?cut ?off)\b/g, 'cutoff'],
  [/\bshut ?off\b/g, 'shutoff'],
  [/\bshut ?down\b/g, 'shutdown'],
  [/\bas soon as possible\b|\basap\b/g, 'possible'],
  [/\b(as soon as )?practica(l|ble)\b/g, 'practical'],
  [/\bas (required|needed|necessary|req|reqd)\b/g, 'required'],
  [/\b(do not|dont|never)\b/g, 'not'],
  [/\bfull rich\b/g, 'rich'],
  [/\bcircuit breakers?\b|\bcbs?\b/g, 'breaker'],
  [/\bcontrol wheel\b/g, 'yoke'],
  [/\bseat ?belts?\b/g, 'seat belt'],
  [/\blanding gear\b/g, 'gear'],
  [/\belectric (?=fuel|master)/g, ''],
  [/\bboost pump\b/g, 'fuel pump'],
  [/\b(air speed|best glide)\b/g, 'airspeed'],
  [/\bnon essential\b/g, 'nonessential'],
];

export const WORD_REWRITES: Readonly<Record<string, string>> = {
  mag: 'ignition',
  magneto: 'ignition',
  ign: 'ignition',
  carb: 'carburetor',
  mix: 'mixture',
  mixt: 'mixture',
  thr: 'throttle',
  throt: 'throttle',
  alt: 'alternator',
  bat: 'battery',
  batt: 'battery',
  stby: 'standby',
  gen: 'generator',
  gov: 'governor',
  hyd: 'hydraulic',
  nav: 'navigation',
  prop: 'propeller',
  sel: 'selector',
  coll: 'collective',
  auto: 'autorotation',
  autorotate: 'autorotation',
  speed: 'airspeed',
  ias: 'airspeed',
  temp: 'temperature',
  elec: 'electrical',
  emerg: 'emergency',
  heater: 'heat',
  fwd: 'forward',
  min: 'minimum',
  max: 'maximum',
  close: 'closed',
  shut: 'closed',
  lock: 'locked',
  cranking: 'crank',
  retract: 'up',
  kt: 'knot',
  kts: 'knot',
  kia: 'knot',
  deg: 'degree',
};

/** Words that may be typed or left out. */
export const OPTIONAL_WORDS: ReadonlySet<string> = new Set(
  'a about and at degree for if fitted keep knot lever mph of or rpm set switch switche the then to valve'.split(
    ' ',
  ),
);

/** Words that only qualify a position: "CHECK ON" and "PULL OFF" are answered by the position. */
export const QUALIFIER_WORDS: ReadonlySet<string> = new Set([
  'check',
  'verify',
  'pull',
  'push',
  'fully',
  'slightly',
  'slowly',
  'gently',
  'briskly',
]);

/**
 * Positions, directions and degrees of urgency. They are never matched as typing errors, and one
 * that the step does not contain makes the answer wrong.
 */
export const EXACT_WORDS: ReadonlySet<string> = new Set(
  `on off in out up down open closed rich lean cutoff idle full both left right start arm
  hot cold raise lower forward aft neutral opposite increase decrease reduce minimum maximum
  above below apply release latch unlatch locked unlocked engage disengage operative inoperative
  essential nonessential possible practical immediately normally high low pull push reset not no
  mph knot`.split(/\s+/),
);
