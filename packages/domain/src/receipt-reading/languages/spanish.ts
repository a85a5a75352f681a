import type { Language } from './Language';

export const spanish: Language = {
  words: {
    due: 'a pagar, total a pagar, importe total',
    total: 'total',
    subtotal: 'subtotal',
    net: 'base, base imponible, neto',
    vat: 'iva, impuestos, cuota',
    including: 'incluido, incl, con',
    excluding: 'sin',
    ofWhich: 'del cual',
    rounding: 'redondeo',
    tip: 'propina',
    fee: 'servicio, suplemento',
    discount: 'descuento, dto, ahorro',
    cash: 'efectivo, entregado, entrega, pagado',
    card: 'tarjeta',
    amount: 'importe, venta',
    change: 'cambio, devolver',
    otherFigure: 'puntos, saldo',
    refund: 'devolución, abono',
    date: 'fecha',
    otherDate: 'caducidad, válido, hasta, llegada',
    heading: 'factura, factura simplificada, ticket, mesa, caja, cif, nif, teléfono, gracias, bienvenido',
    welcome: 'bienvenido a, bienvenidos a',
    trade: 'restaurante, cafetería, farmacia, supermercado',
    common: 'por, visita, atendido',
  },
  months:
    'enero, febrero, marzo, abril, mayo, junio, julio, agosto, septiembre, octubre, noviembre, diciembre',
  street: /^(calle|c\/|avenida|avda|paseo|carrer|rambla)|^plaza .*\d/,
};
