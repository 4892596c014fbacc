import './globals';
import 'fast-text-encoding';
