questions:
  - id: oral-sterile-cockpit-rule-apply
    acsCodes: [AA.I.E.K8]
    source: {doc: 14 CFR 121, locator: '121.542', keyTerms: [critical phase of flight]}
    question: When does the sterile cockpit rule apply, and what does it forbid?
    keyPoints:
      - text: It covers taxi, takeoff and landing.
        phrases: [taxi, takeoff]
      - text: It covers flight below 10,000 feet, except cruise.
        phrases: ['10000']
      - text: It forbids nonessential duties and conversation.
        phrases: [nonessential, not essential, non essential, only essential, conversation, not conversation, distraction]
    followUp: Give me the phases, the altitude and what is barred.
  - id: oral-domestic-flight-need-no
    acsCodes: [AA.I.G.K4]
    source: {doc: 14 CFR 121, locator: '121.619', keyTerms: [alternate airport]}
    question: When does a domestic flight need no destination alternate?
    keyPoints:
      - text: The forecast must hold from 1 hour before to 1 hour after the ETA.
        phrases: [1 hour, an hour]
      - text: The ceiling must be at least 2,000 feet.
        phrases: ['2000']
      - text: The visibility must be at least 3 miles.
        phrases: ['3']
    followUp: Give me the time window, the ceiling and the visibility.
  - id: oral-twin-engine-airliner-need
    acsCodes: [AA.I.G.K4]
    source: {doc: 14 CFR 121, locator: '121.617', keyTerms: [one engine inoperative]}
    question: When does a twin-engine airliner need a takeoff alternate, and how near?
    keyPoints:
      - text: It needs one when departure weather is below landing minimums.
        phrases: [landing]
      - text: It must be within 1 hour in still air on one engine.
        phrases: [1 hour, an hour, '60']
    followUp: Below which minimums, and within what flying time?
  - id: oral-fuel-domestic-part-121
    acsCodes: [AA.I.G.K4]
    source: {doc: 14 CFR 121, locator: '121.639', keyTerms: [most distant alternate]}
    question: What fuel does a domestic Part 121 flight need?
    keyPoints:
      - text: Carry fuel to the destination and the most distant alternate.
        phrases: [alternate]
      - text: Then add 45 minutes at normal cruise.
        phrases: ['45']
    followUp: After the destination, where to, and for how long?
  - id: oral-need-serve-as-part
    acsCodes: [AA.I.G.K4]
    source: {doc: 14 CFR 121, locator: '121.436', keyTerms: ['1,000 hours']}
    question: What do you need to serve as a Part 121 captain?
    keyPoints:
      - text: You need an unrestricted ATP certificate.
        phrases: [atp]
      - text: You need the type rating.
        phrases: [type]
      - text: You need 1,000 hours of qualifying air carrier experience.
        phrases: ['1000']
    followUp: Name the certificate, the rating and the experience.
  - id: oral-age-limit-part-121
    acsCodes: [AA.I.G.K4]
    source: {doc: 14 CFR 121, locator: '121.383', keyTerms: [65th birthday]}
    question: What is the age limit for a Part 121 pilot?
    keyPoints:
      - text: You may serve until you reach 65.
        phrases: ['65']
    followUp: On which birthday does it end?
  - id: oral-under-part-121-need
    acsCodes: [AA.I.G.K4]
    source: {doc: 14 CFR 121, locator: '121.651', keyTerms: [final approach fix]}
    question: Under Part 121, what do you need to continue past the final approach fix?
    keyPoints:
      - text: The reported visibility must be at or above minimums.
        phrases: [visibility, rvr]
    followUp: Which reported value is controlling?
  - id: oral-who-responsible-planning-releasing
    acsCodes: [AA.I.E.K9]
    source: {doc: 14 CFR 121, locator: '121.533', keyTerms: [jointly responsible]}
    question: Who is responsible for planning and releasing a domestic flight?
    keyPoints:
      - text: The pilot in command is one.
        phrases: [pilot in command, captain]
      - text: The dispatcher shares it jointly.
        phrases: [dispatcher, dispatch]
    followUp: Two people share it. Who?
  - id: oral-clean-aircraft-rule
    acsCodes: [AA.I.B.K7]
    source: {doc: 14 CFR 121, locator: '121.629', keyTerms: ['frost, ice, or snow']}
    question: What is the clean aircraft rule?
    keyPoints:
      - text: You may not take off with frost, ice or snow adhering.
        phrases: [ice, not ice, not frost, frost, contamination, not contamination]
      - text: It covers the wings and other critical surfaces.
        phrases: [wings, surface]
    followUp: What may not be stuck where at takeoff?
  - id: oral-much-destination-runway-turbine
    acsCodes: [AA.I.B.K2f]
    source: {doc: 14 CFR 121, locator: '121.195', keyTerms: [60 percent]}
    question: How much of the destination runway may a turbine airliner plan to use for landing?
    keyPoints:
      - text: It must be able to stop within 60 percent of the effective length.
        phrases: ['60']
    followUp: Give me the percentage.
  - id: oral-rest-need-before-flight
    acsCodes: [AA.I.G.K3]
    source: {doc: 14 CFR 117, locator: '117.25', keyTerms: [10 consecutive hours]}
    question: What rest do you need before a flight duty period?
    keyPoints:
      - text: You need 10 consecutive hours of rest.
        phrases: ['10']
      - text: It must allow 8 uninterrupted hours of sleep.
        phrases: ['8']
    followUp: Give me the rest, and the sleep opportunity within it.
  - id: oral-cumulative-flight-time-limits
    acsCodes: [AA.I.G.K3]
    source: {doc: 14 CFR 117, locator: '117.23', keyTerms: [672 consecutive hours]}
    question: What are the cumulative flight time limits of Part 117?
    keyPoints:
      - text: The limit is 100 hours in any 672 hours.
        phrases: ['100']
      - text: It is 1,000 hours in any 365 days.
        phrases: ['1000']
    followUp: One covers 28 days and one a year.
  - id: oral-v1
    acsCodes: [AA.I.B.K2b]
    source: {doc: 14 CFR 1, locator: '1.2', keyTerms: [first action]}
    question: What is V1?
    keyPoints:
      - text: It is the highest speed at which to begin stopping.
        phrases: [stopping, abort, reject]
      - text: It is also the lowest at which to continue after an engine failure.
        phrases: [continue, go, commit]
    followUp: It is the last speed to begin what, and the first to do what?
  - id: oral-critical-mach-number
    acsCodes: [AA.I.D.K6]
    source: {doc: FAA-H-8083-25C, locator: 5-45, keyTerms: [critical Mach number]}
    question: What is the critical Mach number?
    keyPoints:
      - text: It is the speed at which airflow over some part first reaches the speed of sound.
        phrases: [sound, mach 1, sonic, supersonic]
    followUp: What does some of the airflow reach?
  - id: oral-mach-tuck
    acsCodes: [AA.I.D.K6]
    source: {doc: FAA-H-8083-25C, locator: 5-48, keyTerms: [Mach tuck]}
    question: What is Mach tuck?
    keyPoints:
      - text: The center of pressure moves aft.
        phrases: [aft, back, rearward]
      - text: The nose pitches down.
        phrases: [down, dive, drop]
    followUp: What moves on the wing, and what does the nose do?
  - id: oral-dutch-roll
    acsCodes: [AA.I.D.K1]
    source: {doc: FAA-H-8083-25C, locator: 5-20, keyTerms: [Dutch roll]}
    question: What is Dutch roll?
    keyPoints:
      - text: It is an oscillation that couples roll with yaw.
        phrases: [yaw, directional]
    followUp: Which two motions are coupled?
