import { useEffect, useState } from 'react';
import { Circle } from 'react-native-maps';
import { PULSE_MS, PULSE_SPREAD } from './pulse';

const STEPS = 22;

/** A circle that spreads from a marker and fades. Google's markers cannot be animated, but its shapes can. */
export default function GooglePulse({ pulse, colour }) {
  const [step, setStep] = useState(0);
  useEffect(() => {
    if (step === STEPS) return undefined;
    const timer = setTimeout(() => setStep(step + 1), PULSE_MS / STEPS);
    return () => clearTimeout(timer);
  }, [step]);

  const left = 1 - step / STEPS;
  const alpha = Math.round(left * 140).toString(16);
  return (
    <Circle
      center={{ latitude: pulse.lat, longitude: pulse.lon }}
      radius={pulse.radiusM * (1 + (PULSE_SPREAD - 1) * (1 - left ** 2))}
      fillColor={`${colour}${alpha.padStart(2, '0')}`}
      strokeWidth={0}
      strokeColor="transparent"
    />
  );
}
