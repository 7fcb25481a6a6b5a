import { forbidTypedArraysFromIterators } from './hermesLimits';

forbidTypedArraysFromIterators();
