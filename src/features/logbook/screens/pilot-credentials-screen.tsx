import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { ChipGroup } from '@/components/chip-group';
import { DateField } from '@/components/date-field';
import { DeferredContent } from '@/components/deferred-content';
import { GradientBanner } from '@/components/gradient-banner';
import { Mascot } from '@/components/mascot';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { showSaveError } from '@/components/show-save-error';
import { SwitchRow } from '@/components/switch-row';
import { useRecordWriter } from '@/sync';

import { AircraftSheet } from '../components/aircraft-sheet';
import { CertificateFields } from '../components/certificate-fields';
import { LogbookGate } from '../components/logbook-gate';
import type { Credentials } from '../types';
import { CREDENTIALS_ID, type Logbook, pilotCredentials } from '../use-logbook';

type DateFieldName = Extract<keyof Credentials, `${string}Date`>;

const MEDICAL_CLASSES = [
  { value: 'first', label: 'First' },
  { value: 'second', label: 'Second' },
  { value: 'third', label: 'Third' },
] as const;

function CredentialsView({
  logbook: { credentials, aircraft },
}: {
  logbook: Logbook;
}): ReactElement {
  const writer = useRecordWriter(pilotCredentials);
  const [isAddingAircraft, setIsAddingAircraft] = useState(false);
  const aircraftTypes = [
    ...new Set(aircraft.filter(({ isSimulator }) => !isSimulator).map(({ type }) => type)),
  ].filter(Boolean);

  function saveChanges(changes: Credentials): void {
    writer.save(CREDENTIALS_ID, changes).catch(showSaveError);
  }

  function renderDate(name: DateFieldName, label: string): ReactElement {
    return (
      <DateField
        label={label}
        value={credentials[name] ?? ''}
        maximumDate={new Date()}
        clearable
        onChange={(date) => saveChanges({ [name]: date || undefined })}
      />
    );
  }

  return (
    <Screen title="Ratings and medical">
      <GradientBanner
        title="Your dates"
        subtitle="Fill in what applies to you. Changes save as you go."
        illustration={<Mascot pose="reading" size={96} />}
      />
      <CertificateFields credentials={credentials} onChange={saveChanges} />
      <SectionLabel title="Medical certificate" />
      <Card className="gap-3">
        {renderDate('medicalExamDate', 'Examination date')}
        <ChipGroup label="Class">
          {MEDICAL_CLASSES.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              selected={credentials.medicalClass === value}
              onPress={() => saveChanges({ medicalClass: value })}
            />
          ))}
        </ChipGroup>
      </Card>
      <DeferredContent>
        <SwitchRow
          label="Under 40 on that date"
          value={credentials.wasUnder40AtExam ?? false}
          onChange={(wasUnder40AtExam) => saveChanges({ wasUnder40AtExam })}
        />
        <SectionLabel title="BasicMed" />
        <Card className="gap-3">
          {renderDate('basicMedCourseDate', 'Course completed')}
          {renderDate('basicMedExamDate', 'Physical examination')}
        </Card>
        <SectionLabel title="Solo endorsement" />
        <Card className="gap-3">
          {renderDate('soloEndorsementDate', 'Endorsed on')}
          <ChipGroup label="Make and model">
            {aircraftTypes.map((type) => (
              <Chip
                key={type}
                label={type}
                selected={credentials.soloAircraftType === type}
                onPress={() => saveChanges({ soloAircraftType: type })}
              />
            ))}
            <Chip label="Add aircraft" icon={Plus} onPress={() => setIsAddingAircraft(true)} />
          </ChipGroup>
        </Card>
        <SectionLabel title="Tests" />
        <Card className="gap-3">
          {renderDate('knowledgeTestDate', 'Knowledge test passed')}
          {renderDate('remotePilotDate', 'Part 107 test or recurrent training')}
        </Card>
        {credentials.knowledgeTestDate && (
          <SwitchRow
            label="It was the ATP multiengine test"
            value={credentials.isAtpMultiengineTest ?? false}
            onChange={(isAtpMultiengineTest) => saveChanges({ isAtpMultiengineTest })}
          />
        )}
      </DeferredContent>
      {isAddingAircraft && <AircraftSheet onDismissed={() => setIsAddingAircraft(false)} />}
    </Screen>
  );
}

export function PilotCredentialsScreen(): ReactElement {
  return (
    <LogbookGate title="Ratings and medical">
      {(logbook) => <CredentialsView logbook={logbook} />}
    </LogbookGate>
  );
}
