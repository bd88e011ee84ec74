import type { LibraryItemInput } from "@chalkline/common/schemas/library";

export const SPANISH_TEMPLATES: Omit<LibraryItemInput, "kind" | "scope">[] = [
  {
    title: "Grieta en fábrica",
    body: "Una grieta atraviesa la fábrica.\nAcción: anotar su anchura y longitud, y marcar los extremos para ver si avanza. Repararla cuando se conozca la causa.",
    defaultSeverity: "medium",
    stageTags: ["Albañilería"],
  },
  {
    title: "Muro desplomado",
    body: "El muro está desplomado o abombado más allá de la tolerancia.\nAcción: medir la desviación en toda la altura. Acordar su corrección o reconstrucción antes de revestirlo.",
    defaultSeverity: "medium",
    stageTags: ["Albañilería"],
  },
  {
    title: "Juntas de mortero sin rellenar",
    body: "Hay juntas de mortero vacías o rellenas solo en parte.\nAcción: retirar el mortero suelto, humedecer las juntas y rellenarlas en toda su profundidad.",
    defaultSeverity: "low",
    stageTags: ["Albañilería"],
  },
  {
    title: "Coqueras en el hormigón",
    body: "Tras desencofrar, el hormigón presenta huecos y árido suelto.\nAcción: no tapar la zona. Picar hasta el hormigón sano, pedir la revisión de la dirección de obra y reparar con el método aprobado.",
    defaultSeverity: "serious",
    stageTags: ["Estructura", "Cimentación", "Hormigón"],
  },
  {
    title: "Armadura vista",
    body: "Hay barras de armadura visibles en la superficie del hormigón.\nAcción: comprobar el recubrimiento alrededor. Limpiar y proteger el acero, y reponer el recubrimiento según indique la dirección de obra.",
    defaultSeverity: "serious",
    stageTags: ["Estructura", "Cimentación", "Hormigón"],
  },
  {
    title: "Recubrimiento insuficiente antes del hormigonado",
    body: "Faltan separadores o están desplazados, y las barras quedan demasiado cerca del encofrado.\nAcción: detener el hormigonado. Añadir separadores, atar de nuevo las barras y solicitar otra inspección.",
    defaultSeverity: "serious",
    stageTags: ["Estructura", "Cimentación", "Armadura"],
  },
  {
    title: "Fisura en losa de hormigón",
    body: "La losa se ha fisurado después del hormigonado.\nAcción: situar y medir las fisuras, y comprobar si son pasantes. Enviar el registro a la dirección de obra antes de sellarlas.",
    defaultSeverity: "medium",
    stageTags: ["Estructura", "Losa", "Forjado"],
  },
  {
    title: "Tornillos ausentes o flojos en estructura metálica",
    body: "Una unión metálica tiene tornillos ausentes o sin apretar.\nAcción: no cargar el elemento. Colocar y apretar los tornillos especificados, y revisar las uniones contiguas.",
    defaultSeverity: "serious",
    stageTags: ["Estructura", "Acero"],
  },
  {
    title: "Agua estancada en la excavación",
    body: "Se ha acumulado agua en el fondo de la excavación.\nAcción: achicar el agua y retirar el terreno reblandecido. Revisar el fondo antes de hormigonar.",
    defaultSeverity: "medium",
    stageTags: ["Excavación", "Movimiento de tierras", "Cimentación"],
  },
  {
    title: "Zanja sin entibar",
    body: "La pared de la zanja no está entibada ni ataluzada.\nAcción: desalojar y vallar la zanja. Reanudar el trabajo solo cuando esté entibada y revisada.",
    defaultSeverity: "urgent",
    stageTags: ["Excavación", "Movimiento de tierras", "Saneamiento"],
  },
  {
    title: "Lámina impermeabilizante dañada",
    body: "La lámina está perforada o tiene un solape despegado.\nAcción: no tapar la zona. Secarla, parchearla según el fabricante y repetir la prueba de estanqueidad.",
    defaultSeverity: "serious",
    stageTags: ["Impermeabilización", "Cubierta"],
  },
  {
    title: "Agua embalsada en cubierta",
    body: "El agua se queda en la cubierta en lugar de llegar a los sumideros.\nAcción: limpiar los sumideros, comprobar los niveles y corregir las pendientes.",
    defaultSeverity: "medium",
    stageTags: ["Cubierta"],
  },
  {
    title: "Mancha de humedad",
    body: "Hay una mancha de humedad en el paramento.\nAcción: localizar y eliminar el origen del agua. Dejar secar y comprobarlo con un medidor de humedad antes de reparar.",
    defaultSeverity: "medium",
    stageTags: ["Acabados", "Impermeabilización"],
  },
  {
    title: "Sellado incompleto en ventana",
    body: "El sellado entre el marco y el muro está incompleto.\nAcción: retirar el sellante defectuoso, limpiar la junta y sellar de nuevo sobre un fondo de junta.",
    defaultSeverity: "medium",
    stageTags: ["Carpintería", "Fachada"],
  },
  {
    title: "Fuga en unión de tubería",
    body: "Sale agua por una unión de la tubería.\nAcción: aislar el tramo y rehacer la unión. Repetir la prueba antes de ocultar la tubería.",
    defaultSeverity: "serious",
    stageTags: ["Fontanería", "Instalaciones"],
  },
  {
    title: "Conductores eléctricos accesibles",
    body: "Se pueden tocar conductores que podrían tener tensión.\nAcción: alejar al personal y desconectar el circuito. Un electricista debe protegerlo y comprobarlo antes de restablecer el suministro.",
    defaultSeverity: "urgent",
    stageTags: ["Electricidad", "Instalaciones"],
  },
  {
    title: "Falta el sellado cortafuegos",
    body: "Las instalaciones atraviesan sin sellar un elemento de sectorización.\nAcción: sellar el hueco con el sistema aprobado. Etiquetarlo y fotografiarlo antes de taparlo.",
    defaultSeverity: "serious",
    stageTags: ["Instalaciones", "Protección contra incendios"],
  },
  {
    title: "Baldosas huecas o con cejas",
    body: "Hay baldosas que suenan a hueco o sobresalen de las contiguas.\nAcción: levantar las piezas afectadas, preparar el soporte y recolocarlas con adhesivo en toda la superficie.",
    defaultSeverity: "low",
    stageTags: ["Acabados", "Alicatado", "Solado"],
  },
  {
    title: "Acabado de pintura defectuoso",
    body: "La pintura presenta descuelgues, ampollas o zonas mal cubiertas.\nAcción: comprobar que el soporte está seco. Lijar, imprimar y repintar el paño completo.",
    defaultSeverity: "low",
    stageTags: ["Acabados", "Pintura"],
  },
  {
    title: "Falta la protección de borde",
    body: "Un borde o hueco del forjado no tiene barandilla ni tapa.\nAcción: parar los trabajos cercanos e impedir el acceso. Instalar la protección y revisarla antes de reanudar.",
    defaultSeverity: "urgent",
    stageTags: ["Estructura", "Cubierta", "Andamio"],
  },
];
