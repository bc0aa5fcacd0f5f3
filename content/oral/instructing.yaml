questions:
  - id: oral-laws-learning
    acsCodes: [FI.I.B.K5]
    source: {doc: FAA-H-8083-9B, locator: 3-11, keyTerms: [law of readiness]}
    question: Name the laws of learning.
    keyPoints:
      - text: The first is readiness.
        phrases: [readiness]
      - text: Then comes effect.
        phrases: [effect]
      - text: Then comes exercise.
        phrases: [exercise]
      - text: Then comes primacy.
        phrases: [primacy]
      - text: Then comes intensity.
        phrases: [intensity]
      - text: The last is recency.
        phrases: [recency]
    followUp: Remember REEPIR. Take it letter by letter.
  - id: oral-teach-skill-correctly-start
    acsCodes: [FI.I.B.K5]
    source: {doc: FAA-H-8083-9B, locator: 3-13, keyTerms: [Primacy]}
    question: Why must you teach a skill correctly from the start?
    keyPoints:
      - text: By the law of primacy, what is learned first is hard to change.
        phrases: [primacy, learned first, unlearn]
    followUp: Which law of learning applies?
  - id: oral-three-domains-learning
    acsCodes: [FI.I.B.K6]
    source: {doc: FAA-H-8083-9B, locator: 3-13, keyTerms: [domains of learning]}
    question: Name the three domains of learning.
    keyPoints:
      - text: The cognitive domain is thinking.
        phrases: [cognitive]
      - text: The affective domain is feeling.
        phrases: [affective, effective]
      - text: The psychomotor domain is doing.
        phrases: [psychomotor, psycho motor]
    followUp: They cover thinking, feeling and doing.
  - id: oral-four-levels-learning
    acsCodes: [FI.I.B.K6]
    source: {doc: FAA-H-8083-9B, locator: 3-14, keyTerms: [four practical learning levels]}
    question: Name the four levels of learning.
    keyPoints:
      - text: The lowest is rote.
        phrases: [rote, wrote, memorization]
      - text: Next is understanding.
        phrases: [understanding]
      - text: Then comes application.
        phrases: [application, apply]
      - text: The highest is correlation.
        phrases: [correlation, correlate]
    followUp: Start with repeating, and end with connecting.
  - id: oral-stages-learner-pass-acquiring
    acsCodes: [FI.I.B.K9]
    source: {doc: FAA-H-8083-9B, locator: 3-24, keyTerms: [automaticity]}
    question: What stages does a learner pass through in acquiring a skill?
    keyPoints:
      - text: The first stage is cognitive.
        phrases: [cognitive]
      - text: The second is associative.
        phrases: [associative]
      - text: The last is automatic response.
        phrases: [automatic, automaticity]
    followUp: It starts with memorized steps and ends without thought.
  - id: oral-slip-differ-mistake
    acsCodes: [FI.I.B.K13]
    source: {doc: FAA-H-8083-9B, locator: 3-33, keyTerms: [slips and mistakes]}
    question: How does a slip differ from a mistake?
    keyPoints:
      - text: A slip is an error of action.
        phrases: [action, execution, inadvertently, accidentally]
      - text: A mistake is an error of thought.
        phrases: [thought, wrong plan, thinking, understanding]
    followUp: In which was the plan right?
  - id: oral-three-components-memory
    acsCodes: [FI.I.B.K14]
    source: {doc: FAA-H-8083-9B, locator: 3-35, keyTerms: [sensory memory]}
    question: Name the three components of memory.
    keyPoints:
      - text: It enters sensory memory.
        phrases: [sensory]
      - text: It is worked on in short-term memory.
        phrases: [short, working]
      - text: It is stored in long-term memory.
        phrases: [long]
    followUp: Follow a piece of information from the senses to storage.
  - id: oral-learners-forget
    acsCodes: [FI.I.B.K14]
    source: {doc: FAA-H-8083-9B, locator: 3-37, keyTerms: [retrieval failure]}
    question: Why do learners forget?
    keyPoints:
      - text: One is retrieval failure.
        phrases: [retrieval]
      - text: Another is fading.
        phrases: [fading, disuse, fade]
      - text: A third is interference.
        phrases: [interference]
      - text: The last is repression or suppression.
        phrases: [repression, suppression]
    followUp: The handbook gives four theories.
  - id: oral-negative-transfer-learning
    acsCodes: [FI.I.B.K16]
    source: {doc: FAA-H-8083-9B, locator: 3-40, keyTerms: [negative transfer]}
    question: What is negative transfer of learning?
    keyPoints:
      - text: One skill hinders the learning of another.
        phrases: [hinders, interfere, harder, hurt, in the way]
    followUp: What does the old skill do to the new one?
  - id: oral-maslow-hierarchy-matter-instructor
    acsCodes: [FI.I.A.K1]
    source: {doc: FAA-H-8083-9B, locator: 2-5, keyTerms: [Hierarchy of Needs]}
    question: Why does Maslow's hierarchy matter to an instructor?
    keyPoints:
      - text: Physical needs such as food and water come first.
        phrases: [physical, physiological, basic, hungry, food]
      - text: Needs for safety and belonging follow.
        phrases: [safety, security, belonging]
    followUp: Which needs come first, and which follow?
  - id: oral-learner-sincerely-blames-every
    acsCodes: [FI.I.A.K1]
    source: {doc: FAA-H-8083-9B, locator: 2-10, keyTerms: [Rationalization]}
    question: A learner sincerely blames every bad landing on the wind. Which defense mechanism is that?
    keyPoints:
      - text: It is rationalization, which justifies the result with a plausible excuse.
        phrases: [rationalization, rationalize]
    followUp: It supplies a plausible excuse. What is it called?
  - id: oral-repression
    acsCodes: [FI.I.A.K1]
    source: {doc: FAA-H-8083-9B, locator: 2-9, keyTerms: [Repression]}
    question: What is repression?
    keyPoints:
      - text: Uncomfortable thoughts are pushed into the unconscious mind.
        phrases: [unconscious, subconscious, bury, push away, block]
    followUp: Where do the uncomfortable thoughts go?
  - id: oral-barriers-effective-communication
    acsCodes: [FI.I.A.K4]
    source: {doc: FAA-H-8083-9B, locator: 4-4, keyTerms: [barriers to effective communication]}
    question: What are the barriers to effective communication?
    keyPoints:
      - text: One is a lack of common experience.
        phrases: [experience, not experience]
      - text: Another is confusing a symbol with its object.
        phrases: [symbol]
      - text: A third is overusing abstractions.
        phrases: [abstractions, abstract]
      - text: The last is external factors.
        phrases: [external, interference]
    followUp: The handbook gives four.
  - id: oral-four-steps-teaching-process
    acsCodes: [FI.I.C.K1]
    source: {doc: FAA-H-8083-9B, locator: 5-1, keyTerms: [four steps]}
    question: What are the four steps of the teaching process?
    keyPoints:
      - text: It starts with preparation.
        phrases: [preparation, prepare]
      - text: Then comes presentation.
        phrases: [presentation, present]
      - text: Then comes application.
        phrases: [application, apply]
      - text: It ends with assessment.
        phrases: [assessment, evaluation, review, assess]
    followUp: Start before the lesson and end after the practice.
  - id: oral-parts-performance-based-objective
    acsCodes: [FI.I.C.K3]
    source: {doc: FAA-H-8083-9B, locator: 5-5, keyTerms: [Performance-based objectives]}
    question: What are the parts of a performance-based objective?
    keyPoints:
      - text: It describes the skill or behavior.
        phrases: [skill, behavior]
      - text: It states the conditions.
        phrases: [conditions]
      - text: It sets the criteria.
        phrases: [criteria, standard]
    followUp: It says what, under what, and how well.
  - id: oral-phases-demonstration-performance-method
    acsCodes: [FI.I.C.K5]
    source: {doc: FAA-H-8083-9B, locator: 5-21, keyTerms: [five phases]}
    question: What are the phases of the demonstration-performance method?
    keyPoints:
      - text: It starts with explanation.
        phrases: [explanation, explain]
      - text: Then comes demonstration.
        phrases: [demonstration, demonstrate]
      - text: Then comes learner performance.
        phrases: [learner, student]
      - text: That happens under instructor supervision.
        phrases: [supervision, supervise]
      - text: It ends with evaluation.
        phrases: [evaluation, evaluate, assessment]
    followUp: There are five, from telling to judging.
  - id: oral-kind-questions-should-lead
    acsCodes: [FI.I.C.K5]
    source: {doc: FAA-H-8083-9B, locator: 5-14, keyTerms: [open-ended questions]}
    question: What kind of questions should lead a guided discussion?
    keyPoints:
      - text: Ask open-ended questions that provoke thought.
        phrases: [open, how why, not yes]
    followUp: What should a learner be unable to answer with?
  - id: oral-integrated-flight-instruction
    acsCodes: [FI.I.C.K8]
    source: {doc: FAA-H-8083-9B, locator: 9-10, keyTerms: [Integrated flight instruction]}
    question: What is integrated flight instruction?
    keyPoints:
      - text: Maneuvers are taught by outside visual references.
        phrases: [outside, visual]
      - text: They are also taught by the flight instruments from the first lesson.
        phrases: [instruments]
    followUp: Which two references does the learner use?
  - id: oral-exchange-flight-controls-learner
    acsCodes: [FI.I.F.K5]
    source: {doc: FAA-H-8083-9B, locator: 9-8, keyTerms: [three-step process]}
    question: How do you exchange the flight controls with a learner?
    keyPoints:
      - text: Use a positive 3-step exchange.
        phrases: ['3', you have controls, your controls]
    followUp: How many spoken steps are there?
  - id: oral-much-flight-training-give
    acsCodes: [AI.II.J.K1, HI.II.K.K1]
    source: {doc: 14 CFR 61, locator: '61.195', keyTerms: [8 hours of flight training]}
    question: How much flight training may you give in a day?
    keyPoints:
      - text: You may give 8 hours in any 24 consecutive hours.
        phrases: ['8']
    followUp: How many hours in any 24?
  - id: oral-records-flight-instructor-keep
    acsCodes: [AI.II.K.K6, HI.II.L.K6]
    source: {doc: 14 CFR 61, locator: '61.189', keyTerms: [3 years]}
    question: Which records must a flight instructor keep, and for how long?
    keyPoints:
      - text: Record each solo endorsement.
        phrases: [solo]
      - text: Record each test endorsement and its result.
        phrases: [test, checkride]
      - text: Keep them for 3 years.
        phrases: ['3', '36']
    followUp: Two kinds of endorsement, and a number of years.
  - id: oral-long-student-solo-endorsement
    acsCodes: [AI.II.K.K2, HI.II.L.K2]
    source: {doc: 14 CFR 61, locator: '61.87', keyTerms: [90 days]}
    question: How long is a student's solo endorsement good, and for which aircraft?
    keyPoints:
      - text: It is good for 90 days.
        phrases: ['90']
      - text: It covers one make and model.
        phrases: [model]
    followUp: Give me the days, and how specific it is.
  - id: oral-pre-solo-knowledge-test
    acsCodes: [AI.II.K.K2, HI.II.L.K2]
    source: {doc: 14 CFR 61, locator: '61.87', keyTerms: [knowledge test]}
    question: What must the pre-solo knowledge test cover?
    keyPoints:
      - text: It covers the rules of parts 61 and 91.
        phrases: [rules, '91', '61', regulation]
      - text: It covers the local airspace and procedures.
        phrases: [airspace, airport]
      - text: It covers the aircraft's characteristics and limitations.
        phrases: [limitations, model, characteristics]
    followUp: Think about rules, the airport and the aircraft.
  - id: oral-applicant-fails-checkride-needed
    acsCodes: [AI.II.K.K4, HI.II.L.K4]
    source: {doc: 14 CFR 61, locator: '61.49', keyTerms: [reapply]}
    question: Your applicant fails the checkride. What is needed before a retest?
    keyPoints:
      - text: Give the necessary additional training.
        phrases: [training, instruction, retrain]
      - text: Give a new endorsement.
        phrases: [endorsement, endorse, sign]
    followUp: What do you give, and what do you sign?
