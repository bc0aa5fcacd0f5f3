title:
  en: Defenses and emotions
  es: Defensas y emociones
notes:
  - heading:
      en: Protecting the ego
      es: Proteger el ego
    text:
      en: Defense mechanisms work unconsciously and distort reality. They ease anxiety or guilt but leave the cause untouched.
      es: Los mecanismos de defensa actúan de forma inconsciente y distorsionan la realidad. Alivian la ansiedad o la culpa, pero no tocan la causa.
    source:
      doc: FAA-H-8083-9B
      locator: '2-9'
      keyTerms: [Defense Mechanisms]
  - heading:
      en: Anxiety
      es: Ansiedad
    text:
      en: Treat fear as normal. Before a maneuver that worries learners, explain why it happens, how it feels and how to recover.
      es: Trata el miedo como algo normal. Antes de una maniobra que inquieta, explica por qué ocurre, qué se siente y cómo recuperar.
    source:
      doc: FAA-H-8083-9B
      locator: '2-12'
      keyTerms: [Anxiety]
  - heading:
      en: Reactions to stress
      es: Reacciones al estrés
    text:
      en: A normal reaction is quick and rational. Out-of-place laughter, extreme cooperation, sharp mood swings or severe anger call for careful evaluation.
      es: Una reacción normal es rápida y racional. La risa fuera de lugar, la cooperación extrema, los cambios bruscos de ánimo o la ira intensa piden una evaluación cuidadosa.
    source:
      doc: FAA-H-8083-9B
      locator: '2-15'
      keyTerms: [Abnormal Reactions]
