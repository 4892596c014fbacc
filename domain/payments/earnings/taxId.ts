import {validate as arCuit} from 'stdnum/lib/cjs/ar/cuit';
import {validate as brCnpj} from 'stdnum/lib/cjs/br/cnpj';
import {validate as brCpf} from 'stdnum/lib/cjs/br/cpf';
import {validate as clRut} from 'stdnum/lib/cjs/cl/rut';
import {validate as coNit} from 'stdnum/lib/cjs/co/nit';
import {validate as crCpj} from 'stdnum/lib/cjs/cr/cpj';
import {validate as cuNi} from 'stdnum/lib/cjs/cu/ni';
import {validate as doCedula} from 'stdnum/lib/cjs/do/cedula';
import {validate as doRnc} from 'stdnum/lib/cjs/do/rnc';
import {validate as ecCi} from 'stdnum/lib/cjs/ec/ci';
import {validate as ecRuc} from 'stdnum/lib/cjs/ec/ruc';
import {validate as esNif} from 'stdnum/lib/cjs/es/nif';
import {validate as gtCui} from 'stdnum/lib/cjs/gt/cui';
import {validate as gtNit} from 'stdnum/lib/cjs/gt/nit';
import {validate as mxCurp} from 'stdnum/lib/cjs/mx/curp';
import {validate as mxRfc} from 'stdnum/lib/cjs/mx/rfc';
import {validate as peRuc} from 'stdnum/lib/cjs/pe/ruc';
import {validate as pyRuc} from 'stdnum/lib/cjs/py/ruc';
import {validate as svNit} from 'stdnum/lib/cjs/sv/nit';
import {validate as uyCedula} from 'stdnum/lib/cjs/uy/cedula';
import {validate as uyRut} from 'stdnum/lib/cjs/uy/rut';
import {validate as veRif} from 'stdnum/lib/cjs/ve/rif';
import type {Country} from '../../core/places';
import {compact, interpretationsOf} from './typedNumber';

type Format = RegExp | ((id: string) => {isValid: boolean});

/** The documents that each country's banks know a holder by. A pattern stands for one whose digits stdnum does not check. */
const FORMATS: Record<Country, Format[]> = {
  AR: [arCuit, /^\d{7,8}$/],
  BO: [/^\d{5,13}[A-Z]{0,3}$/],
  BR: [brCpf, brCnpj],
  CL: [clRut],
  CO: [coNit, /^(\d{5,8}|[12]\d{9}|[89]\d{8})$/],
  CR: [crCpj, /^(0?\d{9}|1\d{11})$/],
  CU: [cuNi],
  DO: [doCedula, doRnc],
  EC: [ecCi, ecRuc],
  ES: [esNif],
  GT: [gtCui, gtNit],
  HN: [/^\d{13,14}$/],
  MX: [mxRfc, mxCurp],
  NI: [/^(\d{13}[A-Z]|[EJNR]\d{13})$/],
  PA: [/^((PE|E|N)-?)?\d([\d-]|AV|PI|NT|DV){4,24}$/],
  PE: [peRuc, /^\d{8,9}$/],
  PR: [/^\d{9}$/],
  PY: [pyRuc, /^\d{5,7}$/],
  SV: [svNit, /^\d{9}$/],
  UY: [uyCedula, uyRut],
  VE: [veRif, /^[VE]?\d{6,8}$/],
};

const ANY_DOCUMENT = /^[A-Z]{0,4}\d[A-Z\d]{3,17}$/;

/** The number alone, if it is one of the country's documents, or looks like any when `other` is set. */
export function readTaxId(
  typed: string,
  country: Country,
  other = false,
): string | undefined {
  const formats = other ? [ANY_DOCUMENT] : FORMATS[country];
  // In Panama, 8-123-4567 and 8-1234-567 are two people.
  const keepsDashes = country === 'PA' && !other;
  return interpretationsOf(typed)
    .map(candidate => (keepsDashes ? candidate : compact(candidate)))
    .find(id =>
      formats.some(format =>
        format instanceof RegExp ? format.test(id) : format(id).isValid,
      ),
    );
}
