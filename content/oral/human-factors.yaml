questions:
  - id: oral-about-spatial-disorientation
    acsCodes: [PA.I.H.K1d, PH.I.H.K1d, IR.IV.A.R2, IH.IV.A.R2, CA.I.H.K1d, CH.I.H.K1d, AI.II.A.K1d, HI.II.A.K1d, AA.I.F.K1d]
    source: {doc: FAA-H-8083-25C, locator: 17-6, keyTerms: [vestibular system becomes unreliable]}
    question: What do you do about spatial disorientation?
    keyPoints:
      - text: Rely on the instruments.
        phrases: [instruments, gauges]
      - text: Ignore what your body tells you.
        phrases: [body, feel, senses, sensation, inner ear, not body, not feel, not senses]
    followUp: Your body and the panel disagree. Which wins?
  - id: oral-leans
    acsCodes: [PA.I.H.K1d, PH.I.H.K1d, IR.IV.A.R2, IH.IV.A.R2, CA.I.H.K1d, CH.I.H.K1d, AI.II.A.K1d, HI.II.A.K1d, AA.I.F.K1d]
    source: {doc: FAA-H-8083-25C, locator: 17-7, keyTerms: [leans, graveyard spiral]}
    question: What are the leans?
    keyPoints:
      - text: A gradual, prolonged turn goes unnoticed.
        phrases: [turn]
      - text: Rolling level then feels like a bank the opposite way.
        phrases: [opposite, other way, other direction]
    followUp: What comes before them, and what do you feel when you roll out?
  - id: oral-illusion-narrow-runway-give
    acsCodes: [PA.I.H.K1k, PH.I.H.K1k, IR.IV.A.R2, IH.IV.A.R2, CA.I.H.K1k, CH.I.H.K1k, AI.II.A.K1k, HI.II.A.K1k, AA.I.F.K1k]
    source: {doc: FAA-H-8083-25C, locator: 17-10, keyTerms: [narrower-than-usual runway, upsloping runway]}
    question: What illusion does a narrow runway give, and what do pilots do about it?
    keyPoints:
      - text: You feel higher than you are.
        phrases: [higher, high]
      - text: So you tend to fly a low approach.
        phrases: [low, lower, short]
    followUp: Where do you think you are, and where do you end up?
  - id: oral-alcohol-rules-crewmember
    acsCodes: [PA.I.H.K2, PH.I.H.K2, IR.I.A.R3, IH.I.A.R3, CA.I.H.K2, CH.I.H.K2, AI.II.A.K2, HI.II.A.K2, AA.I.F.K2]
    source: {doc: 14 CFR 91, locator: '91.17', keyTerms: [Within 8 hours, '0.04']}
    question: What are the alcohol rules for a crewmember?
    keyPoints:
      - text: Wait 8 hours after a drink.
        phrases: ['8']
      - text: Your alcohol level must be under 0.04.
        phrases: ['0.04', '.04', '04']
      - text: You may not be under the influence.
        phrases: [not influence, influence, not effect, not hangover, not impaired, sober]
    followUp: There is a time, a concentration and a condition.
  - id: oral-long-should-wait-after
    acsCodes: [PA.I.H.K3, PH.I.H.K3, IR.I.A.R3, IH.I.A.R3, CA.I.H.K3, CH.I.H.K3, AI.II.A.K3, HI.II.A.K3, AA.I.F.K2]
    source: {doc: FAA-H-8083-25C, locator: 17-18, keyTerms: [five maximal dosing intervals]}
    question: How long should you wait after a medicine that can make you drowsy?
    keyPoints:
      - text: Wait 5 times its longest dosing interval.
        phrases: ['5']
    followUp: The wait is a multiple of something on the label. What multiple?
  - id: oral-acute-chronic-fatigue-differ
    acsCodes: [PA.I.H.K1h, PH.I.H.K1h, IR.I.A.R3, IH.I.A.R3, CA.I.H.K1h, CH.I.H.K1h, AI.II.A.K1h, HI.II.A.K1h, AA.I.F.K1h]
    source: {doc: FAA-H-8083-25C, locator: 17-13, keyTerms: [Acute fatigue, Chronic fatigue]}
    question: How do acute and chronic fatigue differ?
    keyPoints:
      - text: Acute fatigue is cured by sleep.
        phrases: [sleep, rest]
      - text: Chronic fatigue needs a doctor.
        phrases: [doctor, physician, medical, treatment]
    followUp: What cures each one?
  - id: oral-five-hazardous-attitudes
    acsCodes: [PA.I.H.R2, PH.I.H.R2, IR.I.A.R3, IH.I.A.R3, UA.V.D.K4, CA.I.H.R2, CH.I.H.R2, AI.II.A.R2, HI.II.A.R2, AA.I.F.R2]
    source: {doc: FAA-H-8083-25C, locator: 2-5, keyTerms: [five hazardous attitudes]}
    question: Name the five hazardous attitudes.
    keyPoints:
      - text: Anti-authority rejects rules.
        phrases: [authority, antiauthority]
      - text: Impulsivity rushes.
        phrases: [impulsivity, impulsive, impulse]
      - text: Invulnerability denies risk.
        phrases: [invulnerability, invulnerable]
      - text: Macho shows off.
        phrases: [macho]
      - text: Resignation gives up.
        phrases: [resignation]
    followUp: Think of rules, haste, luck, showing off and giving up.
  - id: oral-catch-yourself-thinking-won
    acsCodes: [PA.I.H.R2, PH.I.H.R2, IR.I.A.R3, IH.I.A.R3, UA.V.D.K4, CA.I.H.R2, CH.I.H.R2, AI.II.A.R2, HI.II.A.R2, AA.I.F.R2]
    source: {doc: FAA-H-8083-25C, locator: 2-5, keyTerms: [antidote]}
    question: You catch yourself thinking "it won't happen to me". What is that, and what is the cure?
    keyPoints:
      - text: That attitude is invulnerability.
        phrases: [invulnerability, invulnerable]
      - text: Its antidote is that it could happen to me.
        phrases: [could happen, can happen]
    followUp: Name the attitude, then turn the thought around.
  - id: oral-expectation-bias
    acsCodes: [PA.I.H.R4, PH.I.H.R4, IR.I.A.R3, IH.I.A.R3, UA.V.D.K3, CA.I.H.R4, CH.I.H.R4, AI.II.A.R4, HI.II.A.R4, AA.I.F.R4]
    source: {doc: FAA-H-8083-2A, locator: 6-2, keyTerms: [expectation bias]}
    question: What is expectation bias?
    keyPoints:
      - text: You keep a wrong assessment because it is what you expect, despite evidence of the error.
        phrases: [expect, assume, anticipate]
    followUp: What do you tend to hear when a clearance is not the usual one?
  - id: oral-look-dim-object-night
    acsCodes: [PA.XI.A.K1, PH.IX.A.K1, CH.I.I.K1, AI.II.M.K1, HI.II.M.K1]
    source: {doc: FAA-H-8083-25C, locator: 17-22, keyTerms: [night blind spot, rods]}
    question: How do you look for a dim object at night, and why?
    keyPoints:
      - text: Look slightly to one side of it.
        phrases: [side, off center, peripheral]
      - text: That puts its image on the rods.
        phrases: [rods, blind spot]
    followUp: Where do you aim your eyes, and which cells do the work?
  - id: oral-long-eyes-adapt-dark
    acsCodes: [PA.XI.A.K1, PH.IX.A.K1, CH.I.I.K1, AI.II.M.K1, HI.II.M.K1]
    source: {doc: AIM, locator: 8-1-6, keyTerms: [dark adaptation]}
    question: How long do your eyes take to adapt to the dark, and how do you protect that?
    keyPoints:
      - text: Full adaptation takes about 30 minutes.
        phrases: ['30', half hour]
      - text: Avoid bright light.
        phrases: [bright, red light, white light, not bright]
    followUp: Give me the time, and what undoes it.
  - id: oral-danger-night-approach-over
    acsCodes: [PA.XI.A.K8, PH.IX.A.K8, CH.I.I.K8, AI.II.M.K7, HI.II.M.K9]
    source: {doc: FAA-H-8083-25C, locator: 17-10, keyTerms: [black hole approach]}
    question: What is the danger of a night approach over water or unlit ground?
    keyPoints:
      - text: You seem higher than you are.
        phrases: [higher, high, black hole]
      - text: So you fly too low.
        phrases: [low, lower, short]
    followUp: Where do you seem to be, and where do you fly?
  - id: oral-recognize-treat-hypoxia
    acsCodes: [PA.I.H.K1a, PH.I.H.K1a, IR.I.A.R3, IH.I.A.R3, CA.I.H.K1a, CH.I.H.K1a, AI.II.A.K1a, HI.II.A.K1a, AA.I.F.K1a]
    source: {doc: FAA-H-8083-25C, locator: 17-4, keyTerms: [euphoria, supplemental oxygen]}
    question: How do you recognize and treat hypoxia?
    keyPoints:
      - text: Watch for euphoria, headache and blue nails.
        phrases: [euphoria, headache, blue, cyanosis, dizzy, judgment, tingling, drowsy]
      - text: Use oxygen.
        phrases: [oxygen]
      - text: Descend.
        phrases: [descend, lower, descent]
    followUp: Give me a symptom and two remedies.
  - id: oral-hyperventilation
    acsCodes: [PA.I.H.K1b, PH.I.H.K1b, IR.I.A.R3, IH.I.A.R3, CA.I.H.K1b, CH.I.H.K1b, AI.II.A.K1b, HI.II.A.K1b, AA.I.F.K1b]
    source: {doc: FAA-H-8083-25C, locator: 17-4, keyTerms: [loss of carbon dioxide]}
    question: What is hyperventilation?
    keyPoints:
      - text: Stress makes you breathe too fast.
        phrases: [breathe fast, rapid breathe, over breathe, breathe quickly, breathe much]
      - text: You lose carbon dioxide.
        phrases: [carbon dioxide, co2]
    followUp: What are you doing, and which gas do you lose?
  - id: oral-get-headache-cabin-heat
    acsCodes: [PA.I.H.K1f, PH.I.H.K1f, IR.I.A.R3, IH.I.A.R3, CA.I.H.K1f, CH.I.H.K1f, AI.II.A.K1f, HI.II.A.K1f, AA.I.F.K1f]
    source: {doc: FAA-H-8083-25C, locator: 17-12, keyTerms: [colorless and odorless]}
    question: You get a headache with the cabin heat on. What do you suspect, and what do you do?
    keyPoints:
      - text: Suspect carbon monoxide.
        phrases: [monoxide, co]
      - text: Turn the heat off.
        phrases: [heat off, heater off, close heat]
      - text: Open the vents and use oxygen if you have it.
        phrases: [vents, window, fresh air]
    followUp: Which gas is it, and how do you get rid of it?
  - id: oral-assess-risk
    acsCodes: [PA.I.H.K4, PH.I.H.K4, IR.I.B.R1, IH.I.B.R1, UA.V.D.K5, CA.I.H.K4, CH.I.H.K4, AI.II.A.K4, HI.II.A.K4, AA.I.F.K3]
    source: {doc: FAA-H-8083-25C, locator: 2-6, keyTerms: [risk matrix]}
    question: How do you assess a risk?
    keyPoints:
      - text: Rate how likely it is.
        phrases: [likely, likelihood, probability, chance]
      - text: Rate how severe the result would be.
        phrases: [severe, severity, bad, consequence]
    followUp: A risk matrix has two axes. What are they?
  - id: oral-pave-stand
    acsCodes: [PA.II.A.K1, PH.II.A.K1, IR.I.A.R3, IH.I.A.R3, UA.V.D.K5, CA.II.A.K1, CH.II.A.K1, AI.V.A.K1, HI.V.A.K1, AA.II.A.K1]
    source: {doc: FAA-H-8083-25C, locator: 2-8, keyTerms: [PAVE, IMSAFE]}
    question: What does PAVE stand for?
    keyPoints:
      - text: P is the pilot.
        phrases: [pilot]
      - text: A is the aircraft.
        phrases: [aircraft, airplane, helicopter]
      - text: V is the environment.
        phrases: [environment]
      - text: E is external pressures.
        phrases: [external, pressure]
    followUp: Take it letter by letter.
  - id: oral-imsafe
    acsCodes: [PA.II.A.K1, PH.II.A.K1, IR.I.A.R3, IH.I.A.R3, UA.V.D.K5, CA.II.A.K1, CH.II.A.K1, AI.V.A.K1, HI.V.A.K1, AA.II.A.K1]
    source: {doc: FAA-H-8083-25C, locator: 2-8, keyTerms: [PAVE, IMSAFE]}
    question: Take me through IMSAFE.
    keyPoints:
      - text: I is illness.
        phrases: [illness, sick]
      - text: M is medication.
        phrases: [medication, medicine, meds]
      - text: S is stress.
        phrases: [stress]
      - text: A is alcohol.
        phrases: [alcohol]
      - text: F is fatigue.
        phrases: [fatigue, tired]
      - text: E is emotion.
        phrases: [emotion, eating]
    followUp: Take it letter by letter.
  - id: oral-personal-minimums-change-them
    acsCodes: [PA.I.C.R1b, PH.I.C.R1b, IR.I.A.R2, IH.I.A.R2, UA.V.D.K1, CA.I.C.R1b, CH.I.C.R1b, AI.III.C.R1b, HI.III.C.R1b, AA.I.C.R1c]
    source: {doc: FAA-H-8083-2A, locator: 2-5, keyTerms: [personal minimums]}
    question: What are personal minimums, and when may you change them?
    keyPoints:
      - text: They are your own limits, set under no pressure.
        phrases: [limits, margin, stricter, conservative]
      - text: Never lower them to complete a particular flight.
        phrases: [never flight, not trip, not pressure, experience, training, gradually]
    followUp: When do you set them, and when must you leave them alone?
