// Frames that real instruments sent, or that their manuals print, each under its source.
// The expected values are model-decoded from the published layouts.
import type { InstrumentReading } from '@/domain/instruments/reading';

function createVector(
  horizontalDistanceM: number,
  azimuthDeg: number,
  inclinationDeg: number,
  slopeDistanceM: number,
) {
  return { horizontalDistanceM, azimuthDeg, inclinationDeg, slopeDistanceM };
}

export const NMEA_MEASUREMENTS: [sentence: string, expected: InstrumentReading][] = [
  // TruPulse 200 manual, 6th edition, Laser Technology
  ['$PLTIT,HV,11.80,M,0.00,D,3.70,D,11.80,M*63', createVector(11.8, 0, 3.7, 11.8)],
  ['$PLTIT,HV,7.01,M,0.00,D,3.00,D,7.01,M*64', createVector(7, 0, 3, 7)],
  ['$PLTIT,HV,,,0.00,D,29.10,D,,*5D', { azimuthDeg: 0, inclinationDeg: 29.1 }],
  ['$PLTIT,HV,16.00,F,0.00,D,-1.20,D,16.00,F*49', createVector(4.8768, 0, -1.2, 4.8768)],
  ['$PLTIT,HV,,,0.00,D,-19.10,D,,*73', { azimuthDeg: 0, inclinationDeg: -19.1 }],
  ['$PLTIT,HV,,,0.00,D,32.40,D,,*52', { azimuthDeg: 0, inclinationDeg: 32.4 }],
  ['$PLTIT,HT,15.70,F*0E', { heightM: 4.78536 }],
  ['$PLTIT,HT,5.50,M*36', { heightM: 5.5 }],
  ['$PLTIT,HT,2.01,M*35', { heightM: 2 }],
  // TruPulse 360 manual, 4th edition, as quoted by github.com/Torch-Katsuragi/k-rootmap
  ['$PLTIT,HT,22.10,F*0C', { heightM: 6.73608 }],
  ['$PLTIT,HV,5.90,Y,265.70,D,11.60,D,6.00,Y*5D', createVector(5.39496, 265.7, 11.6, 5.4864)],
  ['$PLTIT,HV,,,187.10,D,8.40,D,,*64', { azimuthDeg: 187.1, inclinationDeg: 8.4 }],
  ['$PLTIT,HV,,,347.20,D,,,,*3F', { azimuthDeg: 347.2 }],
  [
    '$PLTIT,ML,8.10,Y,316.90,D,3.20,D,8.10,Y*74',
    { ...createVector(7.40664, 316.9, 3.2, 7.40664), isMissingLine: true },
  ],
  // TruPulse 360B, github.com/lz1asl/CaveSurvey
  ['$PLTIT,HV,0.40,M,64.10,D,2.00,D,0.40,M*56', createVector(0.4, 64.1, 2, 0.4)],
  ['$PLTIT,HV,0.20,M,95.70,D,-42.90,D,0.20,M*4E', createVector(0.2, 95.7, -42.9, 0.2)],
  ['$PLTIT,HV,0.10,M,128.30,D,-63.30,D,0.30,M*76', createVector(0.1, 128.3, -63.3, 0.3)],
  ['$PLTIT,HV,0.10,M,58.60,D,-52.50,D,0.20,M*40', createVector(0.1, 58.6, -52.5, 0.2)],
  ['$PLTIT,HV,2.80,M,70.80,D,-6.10,D,2.80,M*72', createVector(2.8, 70.8, -6.1, 2.8)],
  ['$PLTIT,HV,5.00,M,100.00,D,-3.40,D,5.00,M*4C', createVector(5, 100, -3.4, 5)],
  ['$PLTIT,HV,5.01,M,112.70,D,-2.60,D,5.01,M*4B', createVector(5, 112.7, -2.6, 5)],
  ['$PLTIT,HV,3.00,M,80.50,D,1.20,D,3.00,M*59', createVector(3, 80.5, 1.2, 3)],
  ['$PLTIT,HV,2.90,M,73.70,D,-2.80,D,2.90,M*73', createVector(2.9, 73.7, -2.8, 2.9)],
  ['$PLTIT,HV,2.40,M,52.30,D,-1.10,D,2.40,M*7E', createVector(2.4, 52.3, -1.1, 2.4)],
  ['$PLTIT,HV,2.80,M,75.60,D,-3.60,D,2.80,M*7B', createVector(2.8, 75.6, -3.6, 2.8)],
  ['$PLTIT,HV,3.10,M,69.50,D,1.50,D,3.10,M*59', createVector(3.1, 69.5, 1.5, 3.1)],
  ['$PLTIT,HV,1.80,M,18.90,D,13.00,D,1.90,M*64', createVector(1.8, 18.9, 13, 1.9)],
  ['$PLTIT,HV,3.00,M,74.80,D,2.60,D,3.00,M*58', createVector(3, 74.8, 2.6, 3)],
  ['$PLTIT,HV,6.30,M,156.50,D,-3.50,D,6.30,M*4B', createVector(6.3, 156.5, -3.5, 6.3)],
  ['$PLTIT,HV,,,153.50,D,-8.10,D,,*41', { azimuthDeg: 153.5, inclinationDeg: -8.1 }],
  ['$PLTIT,HV,,,152.70,D,-7.70,D,,*4B', { azimuthDeg: 152.7, inclinationDeg: -7.7 }],
  // TruPulse 360B, github.com/XiaonianPu/InstaPunch-Bridge
  ['$PLTIT,HV,0.60,Y,240.40,D,1.10,D,0.60,Y*65\r\n', createVector(0.54864, 240.4, 1.1, 0.54864)],
  // Public code on GitHub, author not identified
  ['$PLTIT,HV,34.2,F,176.8,D,6.52,D,34.5,F*59\r\n', createVector(10.42416, 176.8, 6.52, 10.5156)],
  // Vertex Laser Geo 2, github.com/icmnlab/tree-project-frontend
  [
    '$PHGF,HVV,2.9,M,353.1,D,16.2,D,3.0,M,2.3,M,3.8,CM,*21',
    { ...createVector(2.9, 353.1, 16.2, 3), heightM: 2.3, diameterCm: 3.8 },
  ],
  [
    '$PHGF,HVV,2.5,M,348.3,D,19.3,D,2.7,M,2.4,M,0.0,CM,*21',
    { ...createVector(2.5, 348.3, 19.3, 2.7), heightM: 2.4 },
  ],
  [
    '$PHGF,HVV,2.2,M,257.4,D,0.6,D,2.2,M,1.4,M,0.0,CM,*15',
    { ...createVector(2.2, 257.4, 0.6, 2.2), heightM: 1.4 },
  ],
  [
    '22  22  14   62574$PHGF,HVV,2.2,M,261.4,D,1.8,D,2.2,M,1.5,M,9.3,CM,*14',
    { ...createVector(2.2, 261.4, 1.8, 2.2), heightM: 1.5, diameterCm: 9.3 },
  ],
];

export const NMEA_MISPRINTS = [
  // TruPulse 200 manual, 6th edition, Laser Technology
  '$PLTIT,HV,6.00,Y,0.00,D,7.20,D,6.10,Y*68',
  '$PLTIT,HV,5.90,Y,0.00,D,11.60,D,6.00,Y*5D',
  '$PLTIT,ML,8.10,Y,0.00,D,3.20,D,8.10,Y*74',
];

export const NMEA_NON_MEASUREMENTS = [
  // TruPulse 200 manual, 6th edition, Laser Technology
  '$PLTIT,ID,TP200,1.02,*73',
  // TruPulse 360 manual, 4th edition, as quoted by github.com/Torch-Katsuragi/k-rootmap
  '$PLTIT,ID,TP360 MAIN,2.42*74',
  // TruPulse 360B, github.com/lz1asl/CaveSurvey
  '$OK',
  // TruPulse 200X manual, Laser Technology
  '$ID,TP-100,TruPulse200X-3.14-53,FEB 21 2013,AD9829CF*4FCF',
];

export const BOSCH_DISTANCES: [hex: string, expectedM: number][] = [
  // GLM 50-27 CG, github.com/matom-642/Bosch-GLM-BLE
  ['0004c68a0000ec', 1.7763],
  ['0004c78a000016', 1.77635],
  ['00042d27000004', 0.50145],
  ['c0551006004c00a392f23f0000000000000000a0', 1.8951],
  // GLM 50 C family, github.com/DebyDebz/scarnergy
  ['c055100600dc01cccc3c3f0000000000000000d2', 0.7375],
  ['c055100600de01bf7d253f000000000000000014', 0.64645],
  // Public code on GitHub, author not identified
  ['c0551004086f08da1bdc3f0000000000000000cc', 1.7196],
  ['c0551006080208e09ce93f000000000000000006', 1.8251],
  ['c0551006006100a2b4973e0000000000000000ac', 0.2963],
  // EEVblog forum, "Hacking the Bosch GLM 20 laser measuring tape"
  ['000445c9000084', 2.57625],
  ['00046c1f0000aa', 0.4022],
];

export const BOSCH_NON_DISTANCES: [description: string, hex: string][] = [
  // GLM 50-27 CG, github.com/matom-642/Bosch-GLM-BLE
  ['heartbeat', 'c011003a'],
  ['acknowledgement', '000082'],
  ['failed distance reply', '0004000000005c'],
  ['sync reply', '001002014b0000000000000000000000000070'],
  ['sync reply', '001002004c0000000000000000000000000086'],
  ['status event', 'c0551002004b000000000000000000000000005a'],
  ['error event', 'c05510fe0062000000803f000000000000000050'],
  // Public code on GitHub, author not identified
  ['sync reply', '001002080002000000000000000000000000b8'],
  ['status event', 'c05510020d0702000000000000000000000000c6'],
  ['event misprinted with an extra byte', 'c0551006000a004a7b733f00000000000000000066'],
];
