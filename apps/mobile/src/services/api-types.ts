// Made by `npm run generate`, from the schemas of the API’s routes.
export interface paths {
  "/health": {
    parameters: {
    };
    get: {
      parameters: {
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              /** @enum {string} */
              status: "ok";
              demo: {
                email: string;
                password: string;
              } | null;
            };
          };
        };
      };
    };
  };
  "/auth/register": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            email: string;
            password: string;
            deviceId?: string;
          };
        };
      };
      responses: {
        /** @description Default Response */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              token: string;
            };
          };
        };
      };
    };
  };
  "/auth/login": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            email: string;
            password: string;
            deviceId?: string;
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              token: string;
            };
          };
        };
      };
    };
  };
  "/auth/logout": {
    parameters: {
    };
    post: {
      parameters: {
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              /** @enum {boolean} */
              ok: true;
            };
          };
        };
      };
    };
  };
  "/me/other-sessions": {
    parameters: {
    };
    delete: {
      parameters: {
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              /** @enum {boolean} */
              ok: true;
            };
          };
        };
      };
    };
  };
  "/me/password": {
    parameters: {
    };
    put: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            currentPassword: string;
            password: string;
            deviceId?: string;
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              /** @enum {boolean} */
              ok: true;
            };
          };
        };
      };
    };
  };
  "/auth/reset": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            email: string;
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              /** @enum {boolean} */
              ok: true;
            };
          };
        };
      };
    };
  };
  "/auth/reset/confirm": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            email: string;
            code: string;
            password: string;
            deviceId?: string;
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              token: string;
            };
          };
        };
      };
    };
  };
  "/auth/confirm": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            code: string;
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              /** @enum {boolean} */
              ok: true;
            };
          };
        };
      };
    };
  };
  "/auth/confirm/resend": {
    parameters: {
    };
    post: {
      parameters: {
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              /** @enum {boolean} */
              ok: true;
            };
          };
        };
      };
    };
  };
  "/account": {
    parameters: {
    };
    delete: {
      parameters: {
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              /** @enum {boolean} */
              ok: true;
            };
          };
        };
      };
    };
  };
  "/me": {
    parameters: {
    };
    get: {
      parameters: {
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              authUid: string;
              email: string;
              emailConfirmed: boolean;
              /** Format: date-time */
              createdAt: string;
              pushTokens: string[];
              notifyPrefs: {
                applications: boolean;
                responses: boolean;
                messages: boolean;
              };
              mailDigest: {
                enabled: boolean;
                available: boolean;
              };
              /** @enum {string} */
              status: "active" | "deleted";
              profile: {
                recruiterId: string;
                companyName: string;
                roleTitle: string;
                /** @enum {string} */
                companyType: "production" | "agency" | "brand" | "independent" | "other";
                city: string;
                geo: {
                  lat: number;
                  lng: number;
                };
                logoPath: string | null;
                logoUrl: string | null;
                website: string | null;
                bio: string;
                complete: boolean;
              } | null;
            };
          };
        };
      };
    };
  };
  "/me/profile": {
    parameters: {
    };
    put: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            companyName: string;
            roleTitle: string;
            /** @enum {string} */
            companyType: "production" | "agency" | "brand" | "independent" | "other";
            city: string;
            geo: {
              lat: number;
              lng: number;
            };
            logoPath?: string | null;
            website?: string | null;
            bio?: string;
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              recruiterId: string;
              companyName: string;
              roleTitle: string;
              /** @enum {string} */
              companyType: "production" | "agency" | "brand" | "independent" | "other";
              city: string;
              geo: {
                lat: number;
                lng: number;
              };
              logoPath: string | null;
              logoUrl: string | null;
              website: string | null;
              bio: string;
              complete: boolean;
            } | null;
          };
        };
      };
    };
    patch: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            companyName?: string;
            roleTitle?: string;
            /** @enum {string} */
            companyType?: "production" | "agency" | "brand" | "independent" | "other";
            city?: string;
            geo?: {
              lat: number;
              lng: number;
            };
            logoPath?: string | null;
            website?: string | null;
            bio?: string;
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              recruiterId: string;
              companyName: string;
              roleTitle: string;
              /** @enum {string} */
              companyType: "production" | "agency" | "brand" | "independent" | "other";
              city: string;
              geo: {
                lat: number;
                lng: number;
              };
              logoPath: string | null;
              logoUrl: string | null;
              website: string | null;
              bio: string;
              complete: boolean;
            } | null;
          };
        };
      };
    };
  };
  "/me/notify-prefs": {
    parameters: {
    };
    put: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            applications?: boolean;
            responses?: boolean;
            messages?: boolean;
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              applications: boolean;
              responses: boolean;
              messages: boolean;
            };
          };
        };
      };
    };
  };
  "/me/mail-digest": {
    parameters: {
    };
    put: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            enabled: boolean;
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              /** @enum {boolean} */
              ok: true;
            };
          };
        };
      };
    };
  };
  "/me/push-token": {
    parameters: {
    };
    put: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            token: string;
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              /** @enum {boolean} */
              ok: true;
            };
          };
        };
      };
    };
  };
  "/unsubscribe": {
    parameters: {
    };
    get: {
      parameters: {
        query: {
          key: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "text/html": string;
          };
        };
      };
    };
    post: {
      parameters: {
        query: {
          key: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "text/html": string;
          };
        };
      };
    };
  };
  "/categories": {
    parameters: {
    };
    get: {
      parameters: {
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              items: {
                id: string;
                name: string;
                order: number;
              }[];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
  };
  "/languages": {
    parameters: {
    };
    get: {
      parameters: {
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              items: {
                code: string;
                name: string;
              }[];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
  };
  "/cities": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
          q?: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              items: {
                name: string;
                region: string;
                country: string;
                geo: {
                  lat: number;
                  lng: number;
                };
                timeZone: string;
              }[];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
  };
  "/cities/nearest": {
    parameters: {
    };
    get: {
      parameters: {
        query: {
          lat: number;
          lng: number;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              name: string;
              region: string;
              country: string;
              geo: {
                lat: number;
                lng: number;
              };
              timeZone: string;
            };
          };
        };
      };
    };
  };
  "/media": {
    parameters: {
    };
    /** @description Takes one file, in the multipart field `file`. */
    post: {
      parameters: {
      };
      responses: {
        /** @description Default Response */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              path: string;
              url: string;
              durationSec?: number;
            };
          };
        };
      };
    };
  };
  "/media/{name}": {
    parameters: {
    };
    /** @description A WebP image, or an MP4 reel with Range support. */
    get: {
      parameters: {
        query?: {
          artist?: string;
        };
        path: {
          name: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
        };
      };
    };
  };
  "/artists/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          lat?: number;
          lng?: number;
        };
        path: {
          id: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              stageName: string;
              categories: string[];
              /** @enum {string} */
              gender: "female" | "male" | "non_binary" | "undisclosed";
              age: number;
              heightCm: number | null;
              languages: string[];
              skills: string[];
              /** @enum {string} */
              experience: "new" | "mid" | "pro";
              city: string;
              photoUrl: string | null;
              hasReel: boolean;
              /** Format: date-time */
              lastActiveAt: string;
              distanceKm: number | null;
              birthYear: number;
              photoFullUrl: string | null;
              portfolio: {
                url: string;
                thumbUrl: string;
                caption: string;
              }[];
              reels: {
                url: string;
                thumbUrl: string | null;
                durationSec: number;
              }[];
              credits: {
                title: string;
                role: string;
                year: number;
              }[];
            };
          };
        };
      };
    };
  };
  "/artists/{id}/annotation": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              tags: string[];
              note: string;
            };
          };
        };
      };
    };
    patch: {
      parameters: {
        path: {
          id: string;
        };
      };
      requestBody: {
        content: {
          "application/json": {
            note?: string;
            addTags?: string[];
            removeTags?: string[];
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              tags: string[];
              note: string;
            };
          };
        };
      };
    };
  };
  "/tags": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              items: {
                value: string;
                count: number;
              }[];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
  };
  "/tags/bulk": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            addTags?: string[];
            removeTags?: string[];
            artistIds: string[];
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              /** @enum {boolean} */
              ok: true;
            };
          };
        };
      };
    };
  };
  "/artists": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          q?: string;
          category?: string;
          gender?: string;
          exp?: string;
          lang?: string;
          langMode?: "any" | "all";
          skills?: string;
          ageMin?: number;
          ageMax?: number;
          heightMin?: number;
          heightMax?: number;
          lat?: number;
          lng?: number;
          radiusKm?: number;
          near?: string;
          prefer?: string;
          preferLang?: string;
          credit?: string;
          like?: string;
          tag?: string;
          sort?: "relevance" | "distance" | "recent";
          notContactedFor?: string;
          page?: number;
          pageSize?: number;
          after?: string;
          facets?: string;
          nearMisses?: string;
          newSince?: string;
          newOnly?: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              items: {
                id: string;
                stageName: string;
                categories: string[];
                /** @enum {string} */
                gender: "female" | "male" | "non_binary" | "undisclosed";
                age: number;
                heightCm: number | null;
                languages: string[];
                skills: string[];
                /** @enum {string} */
                experience: "new" | "mid" | "pro";
                city: string;
                photoUrl: string | null;
                hasReel: boolean;
                /** Format: date-time */
                lastActiveAt: string;
                distanceKm: number | null;
                matched: {
                  skills: string[];
                  languages: string[];
                  wishes?: {
                    skills: string[];
                    languages: string[];
                    met: number;
                    of: number;
                  };
                  credits?: {
                    title: string;
                    role: string;
                    year: number;
                  }[];
                };
                tags?: string[];
                isNew?: boolean;
              }[];
              total: number;
              page: number;
              pageSize: number;
              next: string | null;
              corrections: {
                from: string;
                to: string;
              }[];
              facets?: {
                category: {
                  value: string;
                  count: number;
                }[];
                gender: {
                  value: string;
                  count: number;
                }[];
                exp: {
                  value: string;
                  count: number;
                }[];
                lang: {
                  value: string;
                  count: number;
                }[];
                skills: {
                  value: string;
                  count: number;
                }[];
                tag?: {
                  value: string;
                  count: number;
                }[];
                near?: {
                  value: string;
                  count: number;
                }[];
                prefer?: {
                  value: string;
                  count: number;
                }[];
                preferLang?: {
                  value: string;
                  count: number;
                }[];
              };
              relax?: {
                label: string;
                params: {
                  q?: string;
                  category?: string;
                  gender?: string;
                  exp?: string;
                  lang?: string;
                  /** @enum {string} */
                  langMode?: "any" | "all";
                  skills?: string;
                  ageMin?: number;
                  ageMax?: number;
                  heightMin?: number;
                  heightMax?: number;
                  lat?: number;
                  lng?: number;
                  radiusKm?: number;
                  near?: string;
                  prefer?: string;
                  preferLang?: string;
                  credit?: string;
                  like?: string;
                  tag?: string;
                  /** @enum {string} */
                  sort?: "relevance" | "distance" | "recent";
                  notContactedFor?: string;
                };
                total: number;
              }[];
              nearMisses?: {
                id: string;
                stageName: string;
                categories: string[];
                /** @enum {string} */
                gender: "female" | "male" | "non_binary" | "undisclosed";
                age: number;
                heightCm: number | null;
                languages: string[];
                skills: string[];
                /** @enum {string} */
                experience: "new" | "mid" | "pro";
                city: string;
                photoUrl: string | null;
                hasReel: boolean;
                /** Format: date-time */
                lastActiveAt: string;
                distanceKm: number | null;
                matched: {
                  skills: string[];
                  languages: string[];
                  wishes?: {
                    skills: string[];
                    languages: string[];
                    met: number;
                    of: number;
                  };
                  credits?: {
                    title: string;
                    role: string;
                    year: number;
                  }[];
                };
                tags?: string[];
                isNew?: boolean;
                lacks: {
                  /** @enum {string} */
                  filter: "radiusKm" | "height" | "age" | "exp" | "lang" | "credit" | "skills";
                  label: string;
                };
              }[];
              like?: {
                id: string;
                stageName: string;
              };
              newTotal?: number;
            };
          };
        };
      };
    };
  };
  "/artists/suggest": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          q?: string;
          category?: string;
          gender?: string;
          exp?: string;
          lang?: string;
          langMode?: "any" | "all";
          skills?: string;
          ageMin?: number;
          ageMax?: number;
          heightMin?: number;
          heightMax?: number;
          lat?: number;
          lng?: number;
          radiusKm?: number;
          near?: string;
          prefer?: string;
          preferLang?: string;
          credit?: string;
          like?: string;
          tag?: string;
          sort?: "relevance" | "distance" | "recent";
          notContactedFor?: string;
          text?: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              artists: {
                id: string;
                stageName: string;
                categories: string[];
                /** @enum {string} */
                gender: "female" | "male" | "non_binary" | "undisclosed";
                age: number;
                heightCm: number | null;
                languages: string[];
                skills: string[];
                /** @enum {string} */
                experience: "new" | "mid" | "pro";
                city: string;
                photoUrl: string | null;
                hasReel: boolean;
                /** Format: date-time */
                lastActiveAt: string;
                distanceKm: number | null;
              }[];
              skills: {
                value: string;
                count: number;
              }[];
              categories: {
                value: string;
                count: number;
              }[];
              cities: {
                name: string;
                region: string;
                country: string;
                geo: {
                  lat: number;
                  lng: number;
                };
                timeZone: string;
              }[];
              corrections: {
                from: string;
                to: string;
              }[];
            };
          };
        };
      };
    };
  };
  "/artists/gone": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            ids: string[];
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              gone: string[];
            };
          };
        };
      };
    };
  };
  "/artists/interpret": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          text?: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              params: {
                q?: string;
                category?: string;
                gender?: string;
                exp?: string;
                lang?: string;
                /** @enum {string} */
                langMode?: "any" | "all";
                skills?: string;
                ageMin?: number;
                ageMax?: number;
                heightMin?: number;
                heightMax?: number;
                lat?: number;
                lng?: number;
                radiusKm?: number;
                near?: string;
                prefer?: string;
                preferLang?: string;
                credit?: string;
                like?: string;
                tag?: string;
                /** @enum {string} */
                sort?: "relevance" | "distance" | "recent";
                notContactedFor?: string;
              };
              places: {
                name: string;
                region: string;
                country: string;
                geo: {
                  lat: number;
                  lng: number;
                };
                timeZone: string;
              }[];
              evidence: {
                /** @enum {string} */
                field: "category" | "gender" | "age" | "height" | "exp" | "lang" | "place" | "skills" | "q" | "credit" | "prefer" | "preferLang" | "sort";
                value: string;
                words: string;
              }[];
              place: {
                name: string;
                region: string;
                country: string;
                geo: {
                  lat: number;
                  lng: number;
                };
                timeZone: string;
              } | null;
              nearMeKm: number | null;
              ignored: string[];
              corrections: {
                from: string;
                to: string;
              }[];
              roleCount: number;
            };
          };
        };
      };
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            /** @default  */
            text?: string;
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              params: {
                q?: string;
                category?: string;
                gender?: string;
                exp?: string;
                lang?: string;
                /** @enum {string} */
                langMode?: "any" | "all";
                skills?: string;
                ageMin?: number;
                ageMax?: number;
                heightMin?: number;
                heightMax?: number;
                lat?: number;
                lng?: number;
                radiusKm?: number;
                near?: string;
                prefer?: string;
                preferLang?: string;
                credit?: string;
                like?: string;
                tag?: string;
                /** @enum {string} */
                sort?: "relevance" | "distance" | "recent";
                notContactedFor?: string;
              };
              places: {
                name: string;
                region: string;
                country: string;
                geo: {
                  lat: number;
                  lng: number;
                };
                timeZone: string;
              }[];
              evidence: {
                /** @enum {string} */
                field: "category" | "gender" | "age" | "height" | "exp" | "lang" | "place" | "skills" | "q" | "credit" | "prefer" | "preferLang" | "sort";
                value: string;
                words: string;
              }[];
              place: {
                name: string;
                region: string;
                country: string;
                geo: {
                  lat: number;
                  lng: number;
                };
                timeZone: string;
              } | null;
              nearMeKm: number | null;
              ignored: string[];
              corrections: {
                from: string;
                to: string;
              }[];
              roleCount: number;
            };
          };
        };
      };
    };
  };
  "/breakdowns/read": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            text: string;
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              title: string | null;
              roles: {
                params: {
                  q?: string;
                  category?: string;
                  gender?: string;
                  exp?: string;
                  lang?: string;
                  /** @enum {string} */
                  langMode?: "any" | "all";
                  skills?: string;
                  ageMin?: number;
                  ageMax?: number;
                  heightMin?: number;
                  heightMax?: number;
                  lat?: number;
                  lng?: number;
                  radiusKm?: number;
                  near?: string;
                  prefer?: string;
                  preferLang?: string;
                  credit?: string;
                  like?: string;
                  tag?: string;
                  /** @enum {string} */
                  sort?: "relevance" | "distance" | "recent";
                  notContactedFor?: string;
                };
                places: {
                  name: string;
                  region: string;
                  country: string;
                  geo: {
                    lat: number;
                    lng: number;
                  };
                  timeZone: string;
                }[];
                evidence: {
                  /** @enum {string} */
                  field: "category" | "gender" | "age" | "height" | "exp" | "lang" | "place" | "skills" | "q" | "credit" | "prefer" | "preferLang" | "sort";
                  value: string;
                  words: string;
                }[];
                title: string;
                openings: number;
                call: {
                  title: string;
                  categoryId?: string;
                  description: string;
                  /** @enum {string} */
                  gender: "any" | "female" | "male" | "non_binary" | "undisclosed";
                  ageMin: number;
                  ageMax: number;
                  heightMin?: number;
                  heightMax?: number;
                  languages: string[];
                  /** @enum {string} */
                  langMode: "any" | "all";
                  skills: string[];
                  niceSkills: string[];
                  city?: string;
                  geo?: {
                    lat: number;
                    lng: number;
                  };
                  /** @enum {string} */
                  mode: "in_person" | "remote";
                  payNote?: string;
                  /** Format: date */
                  deadline?: string;
                  /** Format: date */
                  workStart?: string;
                  /** Format: date */
                  workEnd?: string;
                  openings: number;
                };
              }[];
            };
          };
        };
      };
    };
  };
  "/saved-searches": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              items: {
                id: string;
                name: string;
                params: {
                  q?: string;
                  category?: string;
                  gender?: string;
                  exp?: string;
                  lang?: string;
                  /** @enum {string} */
                  langMode?: "any" | "all";
                  skills?: string;
                  ageMin?: number;
                  ageMax?: number;
                  heightMin?: number;
                  heightMax?: number;
                  lat?: number;
                  lng?: number;
                  radiusKm?: number;
                  near?: string;
                  prefer?: string;
                  preferLang?: string;
                  credit?: string;
                  like?: string;
                  tag?: string;
                  /** @enum {string} */
                  sort?: "relevance" | "distance" | "recent";
                  notContactedFor?: string;
                };
                placeName: string | null;
                nearNames: string[];
                callId: string | null;
                nearMe: boolean;
                /** Format: date-time */
                createdAt: string;
                /** Format: date-time */
                lastOpenedAt: string;
                newMatches: number;
              }[];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            name: string;
            params: {
              q?: string;
              category?: string;
              gender?: string;
              exp?: string;
              lang?: string;
              /** @enum {string} */
              langMode?: "any" | "all";
              skills?: string;
              ageMin?: number;
              ageMax?: number;
              heightMin?: number;
              heightMax?: number;
              lat?: number;
              lng?: number;
              radiusKm?: number;
              near?: string;
              prefer?: string;
              preferLang?: string;
              credit?: string;
              like?: string;
              tag?: string;
              /** @enum {string} */
              sort?: "relevance" | "distance" | "recent";
              notContactedFor?: string;
            };
            placeName?: string | null;
            nearNames?: string[];
            callId?: string | null;
            nearMe?: boolean;
          };
        };
      };
      responses: {
        /** @description Default Response */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              name: string;
              params: {
                q?: string;
                category?: string;
                gender?: string;
                exp?: string;
                lang?: string;
                /** @enum {string} */
                langMode?: "any" | "all";
                skills?: string;
                ageMin?: number;
                ageMax?: number;
                heightMin?: number;
                heightMax?: number;
                lat?: number;
                lng?: number;
                radiusKm?: number;
                near?: string;
                prefer?: string;
                preferLang?: string;
                credit?: string;
                like?: string;
                tag?: string;
                /** @enum {string} */
                sort?: "relevance" | "distance" | "recent";
                notContactedFor?: string;
              };
              placeName: string | null;
              nearNames: string[];
              callId: string | null;
              nearMe: boolean;
              /** Format: date-time */
              createdAt: string;
              /** Format: date-time */
              lastOpenedAt: string;
              newMatches: number;
            };
          };
        };
      };
    };
  };
  "/saved-searches/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              name: string;
              params: {
                q?: string;
                category?: string;
                gender?: string;
                exp?: string;
                lang?: string;
                /** @enum {string} */
                langMode?: "any" | "all";
                skills?: string;
                ageMin?: number;
                ageMax?: number;
                heightMin?: number;
                heightMax?: number;
                lat?: number;
                lng?: number;
                radiusKm?: number;
                near?: string;
                prefer?: string;
                preferLang?: string;
                credit?: string;
                like?: string;
                tag?: string;
                /** @enum {string} */
                sort?: "relevance" | "distance" | "recent";
                notContactedFor?: string;
              };
              placeName: string | null;
              nearNames: string[];
              callId: string | null;
              nearMe: boolean;
              /** Format: date-time */
              createdAt: string;
              /** Format: date-time */
              lastOpenedAt: string;
              newMatches: number;
            };
          };
        };
      };
    };
    delete: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              /** @enum {boolean} */
              ok: true;
            };
          };
        };
      };
    };
    patch: {
      parameters: {
        path: {
          id: string;
        };
      };
      requestBody: {
        content: {
          "application/json": {
            name?: string;
            /** @enum {boolean} */
            opened?: true;
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              name: string;
              params: {
                q?: string;
                category?: string;
                gender?: string;
                exp?: string;
                lang?: string;
                /** @enum {string} */
                langMode?: "any" | "all";
                skills?: string;
                ageMin?: number;
                ageMax?: number;
                heightMin?: number;
                heightMax?: number;
                lat?: number;
                lng?: number;
                radiusKm?: number;
                near?: string;
                prefer?: string;
                preferLang?: string;
                credit?: string;
                like?: string;
                tag?: string;
                /** @enum {string} */
                sort?: "relevance" | "distance" | "recent";
                notContactedFor?: string;
              };
              placeName: string | null;
              nearNames: string[];
              callId: string | null;
              nearMe: boolean;
              /** Format: date-time */
              createdAt: string;
              /** Format: date-time */
              lastOpenedAt: string;
              newMatches: number;
            };
          };
        };
      };
    };
  };
  "/notifications/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              recruiterId: string;
              /** @enum {string} */
              kind: "application" | "invite_response" | "slot_response" | "message";
              /** @enum {string} */
              refType: "application" | "invite" | "slot" | "thread";
              refId: string;
              text: string;
              /** Format: date-time */
              createdAt: string;
              read: boolean;
            };
          };
        };
      };
    };
    patch: {
      parameters: {
        path: {
          id: string;
        };
      };
      requestBody: {
        content: {
          "application/json": {
            /** @enum {boolean} */
            read: true;
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              recruiterId: string;
              /** @enum {string} */
              kind: "application" | "invite_response" | "slot_response" | "message";
              /** @enum {string} */
              refType: "application" | "invite" | "slot" | "thread";
              refId: string;
              text: string;
              /** Format: date-time */
              createdAt: string;
              read: boolean;
            };
          };
        };
      };
    };
  };
  "/notifications": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              items: {
                id: string;
                recruiterId: string;
                /** @enum {string} */
                kind: "application" | "invite_response" | "slot_response" | "message";
                /** @enum {string} */
                refType: "application" | "invite" | "slot" | "thread";
                refId: string;
                text: string;
                /** Format: date-time */
                createdAt: string;
                read: boolean;
              }[];
              total: number;
              page: number;
              pageSize: number;
              unread: number;
            };
          };
        };
      };
    };
    patch: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            /** @enum {boolean} */
            read: true;
            refId?: string;
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              /** @enum {boolean} */
              ok: true;
            };
          };
        };
      };
    };
  };
  "/me/events": {
    parameters: {
    };
    /** @description Server-sent events. `push` carries a Notification; `refresh` names the `subjects` that changed, with their `ids` when they are few. Send the last id seen as `Last-Event-ID` to get the pushes missed since. */
    get: {
      parameters: {
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "text/event-stream": string;
          };
        };
      };
    };
  };
  "/threads/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              recruiterId: string;
              artistId: string;
              artist: {
                id: string;
                stageName: string;
                categories: string[];
                /** @enum {string} */
                gender: "female" | "male" | "non_binary" | "undisclosed";
                age: number;
                heightCm: number | null;
                languages: string[];
                skills: string[];
                /** @enum {string} */
                experience: "new" | "mid" | "pro";
                city: string;
                photoUrl: string | null;
                hasReel: boolean;
                /** Format: date-time */
                lastActiveAt: string;
                distanceKm: number | null;
              } | null;
              /** Format: date-time */
              lastMessageAt: string;
              lastMessage: {
                id: string;
                threadId: string;
                /** @enum {string} */
                senderRole: "recruiter" | "artist";
                body: string;
                /** Format: date-time */
                sentAt: string;
                readAt: string | null;
              } | null;
              unreadForRecruiter: number;
            };
          };
        };
      };
    };
    patch: {
      parameters: {
        path: {
          id: string;
        };
      };
      requestBody: {
        content: {
          "application/json": {
            /** @enum {number} */
            unreadForRecruiter: 0;
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              recruiterId: string;
              artistId: string;
              artist: {
                id: string;
                stageName: string;
                categories: string[];
                /** @enum {string} */
                gender: "female" | "male" | "non_binary" | "undisclosed";
                age: number;
                heightCm: number | null;
                languages: string[];
                skills: string[];
                /** @enum {string} */
                experience: "new" | "mid" | "pro";
                city: string;
                photoUrl: string | null;
                hasReel: boolean;
                /** Format: date-time */
                lastActiveAt: string;
                distanceKm: number | null;
              } | null;
              /** Format: date-time */
              lastMessageAt: string;
              lastMessage: {
                id: string;
                threadId: string;
                /** @enum {string} */
                senderRole: "recruiter" | "artist";
                body: string;
                /** Format: date-time */
                sentAt: string;
                readAt: string | null;
              } | null;
              unreadForRecruiter: number;
            };
          };
        };
      };
    };
  };
  "/threads": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
          artistId?: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              items: {
                id: string;
                recruiterId: string;
                artistId: string;
                artist: {
                  id: string;
                  stageName: string;
                  categories: string[];
                  /** @enum {string} */
                  gender: "female" | "male" | "non_binary" | "undisclosed";
                  age: number;
                  heightCm: number | null;
                  languages: string[];
                  skills: string[];
                  /** @enum {string} */
                  experience: "new" | "mid" | "pro";
                  city: string;
                  photoUrl: string | null;
                  hasReel: boolean;
                  /** Format: date-time */
                  lastActiveAt: string;
                  distanceKm: number | null;
                } | null;
                /** Format: date-time */
                lastMessageAt: string;
                lastMessage: {
                  id: string;
                  threadId: string;
                  /** @enum {string} */
                  senderRole: "recruiter" | "artist";
                  body: string;
                  /** Format: date-time */
                  sentAt: string;
                  readAt: string | null;
                } | null;
                unreadForRecruiter: number;
              }[];
              total: number;
              page: number;
              pageSize: number;
              unread: number;
            };
          };
        };
      };
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            artistId: string;
          };
        };
      };
      responses: {
        /** @description Default Response */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              recruiterId: string;
              artistId: string;
              artist: {
                id: string;
                stageName: string;
                categories: string[];
                /** @enum {string} */
                gender: "female" | "male" | "non_binary" | "undisclosed";
                age: number;
                heightCm: number | null;
                languages: string[];
                skills: string[];
                /** @enum {string} */
                experience: "new" | "mid" | "pro";
                city: string;
                photoUrl: string | null;
                hasReel: boolean;
                /** Format: date-time */
                lastActiveAt: string;
                distanceKm: number | null;
              } | null;
              /** Format: date-time */
              lastMessageAt: string;
              lastMessage: {
                id: string;
                threadId: string;
                /** @enum {string} */
                senderRole: "recruiter" | "artist";
                body: string;
                /** Format: date-time */
                sentAt: string;
                readAt: string | null;
              } | null;
              unreadForRecruiter: number;
            };
          };
        };
      };
    };
  };
  "/messages/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              threadId: string;
              /** @enum {string} */
              senderRole: "recruiter" | "artist";
              body: string;
              /** Format: date-time */
              sentAt: string;
              readAt: string | null;
            };
          };
        };
      };
    };
  };
  "/messages": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
          threadId?: string;
          artistId?: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              items: {
                id: string;
                threadId: string;
                /** @enum {string} */
                senderRole: "recruiter" | "artist";
                body: string;
                /** Format: date-time */
                sentAt: string;
                readAt: string | null;
              }[];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            artistId: string;
            body: string;
          };
        };
      };
      responses: {
        /** @description Default Response */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              threadId: string;
              /** @enum {string} */
              senderRole: "recruiter" | "artist";
              body: string;
              /** Format: date-time */
              sentAt: string;
              readAt: string | null;
            };
          };
        };
      };
    };
  };
  "/messages/bulk": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            artistIds: string[];
            body: string;
            callId?: string | null;
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              results: {
                artistId: string;
                ok: boolean;
                code?: string;
              }[];
            };
          };
        };
      };
    };
  };
  "/projects/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              recruiterId: string;
              title: string;
              description: string;
              /** @enum {string} */
              status: "draft" | "active" | "archived";
              /** Format: date-time */
              createdAt: string;
              /** Format: date-time */
              updatedAt: string;
              callCount: number;
              openCallCount: number;
              shortlistCount: number;
            };
          };
        };
      };
    };
    delete: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              /** @enum {boolean} */
              ok: true;
            };
          };
        };
      };
    };
    patch: {
      parameters: {
        path: {
          id: string;
        };
      };
      requestBody: {
        content: {
          "application/json": {
            title?: string;
            description?: string;
            /** @enum {string} */
            status?: "draft" | "active" | "archived";
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              recruiterId: string;
              title: string;
              description: string;
              /** @enum {string} */
              status: "draft" | "active" | "archived";
              /** Format: date-time */
              createdAt: string;
              /** Format: date-time */
              updatedAt: string;
              callCount: number;
              openCallCount: number;
              shortlistCount: number;
            };
          };
        };
      };
    };
  };
  "/projects": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
          status?: "draft" | "active" | "archived";
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              items: {
                id: string;
                recruiterId: string;
                title: string;
                description: string;
                /** @enum {string} */
                status: "draft" | "active" | "archived";
                /** Format: date-time */
                createdAt: string;
                /** Format: date-time */
                updatedAt: string;
                callCount: number;
                openCallCount: number;
                shortlistCount: number;
              }[];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            title: string;
            description?: string;
          };
        };
      };
      responses: {
        /** @description Default Response */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              recruiterId: string;
              title: string;
              description: string;
              /** @enum {string} */
              status: "draft" | "active" | "archived";
              /** Format: date-time */
              createdAt: string;
              /** Format: date-time */
              updatedAt: string;
              callCount: number;
              openCallCount: number;
              shortlistCount: number;
            };
          };
        };
      };
    };
  };
  "/calls/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              projectId: string;
              projectTitle: string;
              recruiterId: string;
              title: string;
              categoryId: string;
              description: string;
              /** @enum {string} */
              gender: "any" | "female" | "male" | "non_binary" | "undisclosed";
              ageMin: number;
              ageMax: number;
              languages: string[];
              geo: {
                lat: number;
                lng: number;
              };
              city: string;
              /** @enum {string} */
              mode: "in_person" | "remote";
              payNote: string | null;
              /** Format: date */
              deadline: string;
              timeZone: string;
              /** Format: date-time */
              closesAt: string;
              openings: number;
              /** @enum {string} */
              status: "draft" | "published" | "closed";
              applicationCount: number;
              /** Format: date-time */
              createdAt: string;
            };
          };
        };
      };
    };
    delete: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              /** @enum {boolean} */
              ok: true;
            };
          };
        };
      };
    };
    patch: {
      parameters: {
        path: {
          id: string;
        };
      };
      requestBody: {
        content: {
          "application/json": {
            title?: string;
            categoryId?: string;
            description?: string;
            /** @enum {string} */
            gender?: "any" | "female" | "male" | "non_binary" | "undisclosed";
            ageMin?: number;
            ageMax?: number;
            languages?: string[];
            geo?: {
              lat: number;
              lng: number;
            };
            city?: string;
            /** @enum {string} */
            mode?: "in_person" | "remote";
            payNote?: string | null;
            /** Format: date */
            deadline?: string;
            openings?: number;
            /** @enum {string} */
            status?: "draft" | "published" | "closed";
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              projectId: string;
              projectTitle: string;
              recruiterId: string;
              title: string;
              categoryId: string;
              description: string;
              /** @enum {string} */
              gender: "any" | "female" | "male" | "non_binary" | "undisclosed";
              ageMin: number;
              ageMax: number;
              languages: string[];
              geo: {
                lat: number;
                lng: number;
              };
              city: string;
              /** @enum {string} */
              mode: "in_person" | "remote";
              payNote: string | null;
              /** Format: date */
              deadline: string;
              timeZone: string;
              /** Format: date-time */
              closesAt: string;
              openings: number;
              /** @enum {string} */
              status: "draft" | "published" | "closed";
              applicationCount: number;
              /** Format: date-time */
              createdAt: string;
            };
          };
        };
      };
    };
  };
  "/calls": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
          projectId?: string;
          status?: "draft" | "published" | "closed";
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              items: {
                id: string;
                projectId: string;
                projectTitle: string;
                recruiterId: string;
                title: string;
                categoryId: string;
                description: string;
                /** @enum {string} */
                gender: "any" | "female" | "male" | "non_binary" | "undisclosed";
                ageMin: number;
                ageMax: number;
                languages: string[];
                geo: {
                  lat: number;
                  lng: number;
                };
                city: string;
                /** @enum {string} */
                mode: "in_person" | "remote";
                payNote: string | null;
                /** Format: date */
                deadline: string;
                timeZone: string;
                /** Format: date-time */
                closesAt: string;
                openings: number;
                /** @enum {string} */
                status: "draft" | "published" | "closed";
                applicationCount: number;
                /** Format: date-time */
                createdAt: string;
              }[];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            projectId: string;
            title: string;
            categoryId: string;
            description?: string;
            /** @enum {string} */
            gender: "any" | "female" | "male" | "non_binary" | "undisclosed";
            ageMin: number;
            ageMax: number;
            languages?: string[];
            geo: {
              lat: number;
              lng: number;
            };
            city: string;
            /** @enum {string} */
            mode: "in_person" | "remote";
            payNote?: string | null;
            /** Format: date */
            deadline: string;
            openings: number;
            publish?: boolean;
          };
        };
      };
      responses: {
        /** @description Default Response */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              projectId: string;
              projectTitle: string;
              recruiterId: string;
              title: string;
              categoryId: string;
              description: string;
              /** @enum {string} */
              gender: "any" | "female" | "male" | "non_binary" | "undisclosed";
              ageMin: number;
              ageMax: number;
              languages: string[];
              geo: {
                lat: number;
                lng: number;
              };
              city: string;
              /** @enum {string} */
              mode: "in_person" | "remote";
              payNote: string | null;
              /** Format: date */
              deadline: string;
              timeZone: string;
              /** Format: date-time */
              closesAt: string;
              openings: number;
              /** @enum {string} */
              status: "draft" | "published" | "closed";
              applicationCount: number;
              /** Format: date-time */
              createdAt: string;
            };
          };
        };
      };
    };
  };
  "/applications/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              callId: string | null;
              callTitle: string;
              artistId: string;
              artist: {
                id: string;
                stageName: string;
                categories: string[];
                /** @enum {string} */
                gender: "female" | "male" | "non_binary" | "undisclosed";
                age: number;
                heightCm: number | null;
                languages: string[];
                skills: string[];
                /** @enum {string} */
                experience: "new" | "mid" | "pro";
                city: string;
                photoUrl: string | null;
                hasReel: boolean;
                /** Format: date-time */
                lastActiveAt: string;
                distanceKm: number | null;
              } | null;
              candidate: {
                openInvite: {
                  id: string;
                  /** @enum {string} */
                  status: "sent" | "accepted";
                } | null;
                futureSlots: {
                  id: string;
                  /** @enum {string} */
                  type: "audition" | "interview";
                  /** Format: date-time */
                  start: string;
                  durationMin: number;
                  /** @enum {string} */
                  status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
                }[];
                id: string;
                stage: ("applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released") | null;
              } | null;
              recruiterId: string;
              coverNote: string;
              /** Format: date-time */
              createdAt: string;
              /** @enum {string} */
              status: "new" | "viewed" | "shortlisted" | "rejected" | "withdrawn";
              distanceKm: number | null;
            };
          };
        };
      };
    };
    patch: {
      parameters: {
        path: {
          id: string;
        };
      };
      requestBody: {
        content: {
          "application/json": {
            /** @enum {string} */
            status: "new" | "viewed" | "shortlisted" | "rejected" | "withdrawn";
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              callId: string | null;
              callTitle: string;
              artistId: string;
              artist: {
                id: string;
                stageName: string;
                categories: string[];
                /** @enum {string} */
                gender: "female" | "male" | "non_binary" | "undisclosed";
                age: number;
                heightCm: number | null;
                languages: string[];
                skills: string[];
                /** @enum {string} */
                experience: "new" | "mid" | "pro";
                city: string;
                photoUrl: string | null;
                hasReel: boolean;
                /** Format: date-time */
                lastActiveAt: string;
                distanceKm: number | null;
              } | null;
              candidate: {
                openInvite: {
                  id: string;
                  /** @enum {string} */
                  status: "sent" | "accepted";
                } | null;
                futureSlots: {
                  id: string;
                  /** @enum {string} */
                  type: "audition" | "interview";
                  /** Format: date-time */
                  start: string;
                  durationMin: number;
                  /** @enum {string} */
                  status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
                }[];
                id: string;
                stage: ("applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released") | null;
              } | null;
              recruiterId: string;
              coverNote: string;
              /** Format: date-time */
              createdAt: string;
              /** @enum {string} */
              status: "new" | "viewed" | "shortlisted" | "rejected" | "withdrawn";
              distanceKm: number | null;
            };
          };
        };
      };
    };
  };
  "/applications": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
          callId?: string;
          projectId?: string;
          artistId?: string;
          status?: "new" | "viewed" | "shortlisted" | "rejected" | "withdrawn";
          from?: string;
          to?: string;
          sort?: "newest" | "distance";
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              items: {
                id: string;
                callId: string | null;
                callTitle: string;
                artistId: string;
                artist: {
                  id: string;
                  stageName: string;
                  categories: string[];
                  /** @enum {string} */
                  gender: "female" | "male" | "non_binary" | "undisclosed";
                  age: number;
                  heightCm: number | null;
                  languages: string[];
                  skills: string[];
                  /** @enum {string} */
                  experience: "new" | "mid" | "pro";
                  city: string;
                  photoUrl: string | null;
                  hasReel: boolean;
                  /** Format: date-time */
                  lastActiveAt: string;
                  distanceKm: number | null;
                } | null;
                candidate: {
                  openInvite: {
                    id: string;
                    /** @enum {string} */
                    status: "sent" | "accepted";
                  } | null;
                  futureSlots: {
                    id: string;
                    /** @enum {string} */
                    type: "audition" | "interview";
                    /** Format: date-time */
                    start: string;
                    durationMin: number;
                    /** @enum {string} */
                    status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
                  }[];
                  id: string;
                  stage: ("applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released") | null;
                } | null;
                recruiterId: string;
                coverNote: string;
                /** Format: date-time */
                createdAt: string;
                /** @enum {string} */
                status: "new" | "viewed" | "shortlisted" | "rejected" | "withdrawn";
                distanceKm: number | null;
              }[];
              total: number;
              page: number;
              pageSize: number;
              counts: {
                new: number;
                viewed: number;
                shortlisted: number;
                rejected: number;
                withdrawn: number;
              };
            };
          };
        };
      };
    };
  };
  "/applications/bulk": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            applicationIds: string[];
            /** @enum {string} */
            status: "rejected";
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              results: {
                artistId: string;
                ok: boolean;
                code?: string;
              }[];
            };
          };
        };
      };
    };
  };
  "/shortlist/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              projectId: string;
              artistId: string;
              artist: {
                id: string;
                stageName: string;
                categories: string[];
                /** @enum {string} */
                gender: "female" | "male" | "non_binary" | "undisclosed";
                age: number;
                heightCm: number | null;
                languages: string[];
                skills: string[];
                /** @enum {string} */
                experience: "new" | "mid" | "pro";
                city: string;
                photoUrl: string | null;
                hasReel: boolean;
                /** Format: date-time */
                lastActiveAt: string;
                distanceKm: number | null;
              } | null;
              callIds: string[];
              candidates: {
                id: string;
                callId: string;
                callTitle: string;
                /** @enum {string} */
                stage: "applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released";
              }[];
              note: string;
              /** Format: date-time */
              addedAt: string;
            };
          };
        };
      };
    };
    delete: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              /** @enum {boolean} */
              ok: true;
            };
          };
        };
      };
    };
    patch: {
      parameters: {
        path: {
          id: string;
        };
      };
      requestBody: {
        content: {
          "application/json": {
            note?: string;
            callIds?: string[];
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              projectId: string;
              artistId: string;
              artist: {
                id: string;
                stageName: string;
                categories: string[];
                /** @enum {string} */
                gender: "female" | "male" | "non_binary" | "undisclosed";
                age: number;
                heightCm: number | null;
                languages: string[];
                skills: string[];
                /** @enum {string} */
                experience: "new" | "mid" | "pro";
                city: string;
                photoUrl: string | null;
                hasReel: boolean;
                /** Format: date-time */
                lastActiveAt: string;
                distanceKm: number | null;
              } | null;
              callIds: string[];
              candidates: {
                id: string;
                callId: string;
                callTitle: string;
                /** @enum {string} */
                stage: "applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released";
              }[];
              note: string;
              /** Format: date-time */
              addedAt: string;
            };
          };
        };
      };
    };
  };
  "/shortlist": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
          projectId?: string;
          callId?: string;
          artistId?: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              items: {
                id: string;
                projectId: string;
                artistId: string;
                artist: {
                  id: string;
                  stageName: string;
                  categories: string[];
                  /** @enum {string} */
                  gender: "female" | "male" | "non_binary" | "undisclosed";
                  age: number;
                  heightCm: number | null;
                  languages: string[];
                  skills: string[];
                  /** @enum {string} */
                  experience: "new" | "mid" | "pro";
                  city: string;
                  photoUrl: string | null;
                  hasReel: boolean;
                  /** Format: date-time */
                  lastActiveAt: string;
                  distanceKm: number | null;
                } | null;
                callIds: string[];
                candidates: {
                  id: string;
                  callId: string;
                  callTitle: string;
                  /** @enum {string} */
                  stage: "applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released";
                }[];
                note: string;
                /** Format: date-time */
                addedAt: string;
              }[];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            projectId: string;
            artistId: string;
            callId?: string | null;
            note?: string;
          };
        };
      };
      responses: {
        /** @description Default Response */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              projectId: string;
              artistId: string;
              artist: {
                id: string;
                stageName: string;
                categories: string[];
                /** @enum {string} */
                gender: "female" | "male" | "non_binary" | "undisclosed";
                age: number;
                heightCm: number | null;
                languages: string[];
                skills: string[];
                /** @enum {string} */
                experience: "new" | "mid" | "pro";
                city: string;
                photoUrl: string | null;
                hasReel: boolean;
                /** Format: date-time */
                lastActiveAt: string;
                distanceKm: number | null;
              } | null;
              callIds: string[];
              candidates: {
                id: string;
                callId: string;
                callTitle: string;
                /** @enum {string} */
                stage: "applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released";
              }[];
              note: string;
              /** Format: date-time */
              addedAt: string;
            };
          };
        };
      };
    };
  };
  "/shortlist/bulk": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            projectId: string;
            callId?: string | null;
            note?: string;
            artistIds: string[];
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              results: {
                artistId: string;
                ok: boolean;
                code?: string;
              }[];
            };
          };
        };
      };
    };
  };
  "/invites/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              callId: string | null;
              callTitle: string;
              artistId: string;
              artist: {
                id: string;
                stageName: string;
                categories: string[];
                /** @enum {string} */
                gender: "female" | "male" | "non_binary" | "undisclosed";
                age: number;
                heightCm: number | null;
                languages: string[];
                skills: string[];
                /** @enum {string} */
                experience: "new" | "mid" | "pro";
                city: string;
                photoUrl: string | null;
                hasReel: boolean;
                /** Format: date-time */
                lastActiveAt: string;
                distanceKm: number | null;
              } | null;
              candidate: {
                openInvite: {
                  id: string;
                  /** @enum {string} */
                  status: "sent" | "accepted";
                } | null;
                futureSlots: {
                  id: string;
                  /** @enum {string} */
                  type: "audition" | "interview";
                  /** Format: date-time */
                  start: string;
                  durationMin: number;
                  /** @enum {string} */
                  status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
                }[];
                id: string;
                stage: ("applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released") | null;
              } | null;
              recruiterId: string;
              message: string;
              slotId: string | null;
              slot: {
                id: string;
                recruiterId: string;
                artistId: string;
                callId: string | null;
                callTitle: string;
                /** @enum {string} */
                type: "audition" | "interview";
                /** Format: date-time */
                start: string;
                durationMin: number;
                place: string | null;
                videoLink: string | null;
                notes: string | null;
                /** @enum {string} */
                status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
              } | null;
              /** @enum {string} */
              status: "sent" | "accepted" | "declined" | "expired" | "cancelled";
              /** Format: date-time */
              sentAt: string;
              /** Format: date-time */
              expiresAt: string;
              respondedAt: string | null;
            };
          };
        };
      };
    };
    delete: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              /** @enum {boolean} */
              ok: true;
            };
          };
        };
      };
    };
    patch: {
      parameters: {
        path: {
          id: string;
        };
      };
      requestBody: {
        content: {
          "application/json": {
            /** @enum {string} */
            status: "cancelled";
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              callId: string | null;
              callTitle: string;
              artistId: string;
              artist: {
                id: string;
                stageName: string;
                categories: string[];
                /** @enum {string} */
                gender: "female" | "male" | "non_binary" | "undisclosed";
                age: number;
                heightCm: number | null;
                languages: string[];
                skills: string[];
                /** @enum {string} */
                experience: "new" | "mid" | "pro";
                city: string;
                photoUrl: string | null;
                hasReel: boolean;
                /** Format: date-time */
                lastActiveAt: string;
                distanceKm: number | null;
              } | null;
              candidate: {
                openInvite: {
                  id: string;
                  /** @enum {string} */
                  status: "sent" | "accepted";
                } | null;
                futureSlots: {
                  id: string;
                  /** @enum {string} */
                  type: "audition" | "interview";
                  /** Format: date-time */
                  start: string;
                  durationMin: number;
                  /** @enum {string} */
                  status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
                }[];
                id: string;
                stage: ("applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released") | null;
              } | null;
              recruiterId: string;
              message: string;
              slotId: string | null;
              slot: {
                id: string;
                recruiterId: string;
                artistId: string;
                callId: string | null;
                callTitle: string;
                /** @enum {string} */
                type: "audition" | "interview";
                /** Format: date-time */
                start: string;
                durationMin: number;
                place: string | null;
                videoLink: string | null;
                notes: string | null;
                /** @enum {string} */
                status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
              } | null;
              /** @enum {string} */
              status: "sent" | "accepted" | "declined" | "expired" | "cancelled";
              /** Format: date-time */
              sentAt: string;
              /** Format: date-time */
              expiresAt: string;
              respondedAt: string | null;
            };
          };
        };
      };
    };
  };
  "/invites": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
          projectId?: string;
          callId?: string;
          artistId?: string;
          status?: "sent" | "accepted" | "declined" | "expired" | "cancelled";
          answered?: "true";
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              items: {
                id: string;
                callId: string | null;
                callTitle: string;
                artistId: string;
                artist: {
                  id: string;
                  stageName: string;
                  categories: string[];
                  /** @enum {string} */
                  gender: "female" | "male" | "non_binary" | "undisclosed";
                  age: number;
                  heightCm: number | null;
                  languages: string[];
                  skills: string[];
                  /** @enum {string} */
                  experience: "new" | "mid" | "pro";
                  city: string;
                  photoUrl: string | null;
                  hasReel: boolean;
                  /** Format: date-time */
                  lastActiveAt: string;
                  distanceKm: number | null;
                } | null;
                candidate: {
                  openInvite: {
                    id: string;
                    /** @enum {string} */
                    status: "sent" | "accepted";
                  } | null;
                  futureSlots: {
                    id: string;
                    /** @enum {string} */
                    type: "audition" | "interview";
                    /** Format: date-time */
                    start: string;
                    durationMin: number;
                    /** @enum {string} */
                    status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
                  }[];
                  id: string;
                  stage: ("applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released") | null;
                } | null;
                recruiterId: string;
                message: string;
                slotId: string | null;
                slot: {
                  id: string;
                  recruiterId: string;
                  artistId: string;
                  callId: string | null;
                  callTitle: string;
                  /** @enum {string} */
                  type: "audition" | "interview";
                  /** Format: date-time */
                  start: string;
                  durationMin: number;
                  place: string | null;
                  videoLink: string | null;
                  notes: string | null;
                  /** @enum {string} */
                  status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
                } | null;
                /** @enum {string} */
                status: "sent" | "accepted" | "declined" | "expired" | "cancelled";
                /** Format: date-time */
                sentAt: string;
                /** Format: date-time */
                expiresAt: string;
                respondedAt: string | null;
              }[];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            callId: string;
            artistId: string;
            message?: string;
            slotId?: string | null;
            slot?: {
              /** @enum {string} */
              type: "audition" | "interview";
              /** Format: date-time */
              start: string;
              durationMin: number;
              place?: string | null;
              videoLink?: string | null;
              notes?: string | null;
            } | null;
          };
        };
      };
      responses: {
        /** @description Default Response */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              callId: string | null;
              callTitle: string;
              artistId: string;
              artist: {
                id: string;
                stageName: string;
                categories: string[];
                /** @enum {string} */
                gender: "female" | "male" | "non_binary" | "undisclosed";
                age: number;
                heightCm: number | null;
                languages: string[];
                skills: string[];
                /** @enum {string} */
                experience: "new" | "mid" | "pro";
                city: string;
                photoUrl: string | null;
                hasReel: boolean;
                /** Format: date-time */
                lastActiveAt: string;
                distanceKm: number | null;
              } | null;
              candidate: {
                openInvite: {
                  id: string;
                  /** @enum {string} */
                  status: "sent" | "accepted";
                } | null;
                futureSlots: {
                  id: string;
                  /** @enum {string} */
                  type: "audition" | "interview";
                  /** Format: date-time */
                  start: string;
                  durationMin: number;
                  /** @enum {string} */
                  status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
                }[];
                id: string;
                stage: ("applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released") | null;
              } | null;
              recruiterId: string;
              message: string;
              slotId: string | null;
              slot: {
                id: string;
                recruiterId: string;
                artistId: string;
                callId: string | null;
                callTitle: string;
                /** @enum {string} */
                type: "audition" | "interview";
                /** Format: date-time */
                start: string;
                durationMin: number;
                place: string | null;
                videoLink: string | null;
                notes: string | null;
                /** @enum {string} */
                status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
              } | null;
              /** @enum {string} */
              status: "sent" | "accepted" | "declined" | "expired" | "cancelled";
              /** Format: date-time */
              sentAt: string;
              /** Format: date-time */
              expiresAt: string;
              respondedAt: string | null;
            };
          };
        };
      };
    };
  };
  "/invites/bulk": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            callId: string;
            message?: string;
            slot?: {
              /** @enum {string} */
              type: "audition" | "interview";
              /** Format: date-time */
              start: string;
              durationMin: number;
              place?: string | null;
              videoLink?: string | null;
              notes?: string | null;
            } | null;
            artistIds: string[];
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              results: {
                artistId: string;
                ok: boolean;
                code?: string;
              }[];
            };
          };
        };
      };
    };
  };
  "/slots/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              recruiterId: string;
              artistId: string;
              artist: {
                id: string;
                stageName: string;
                categories: string[];
                /** @enum {string} */
                gender: "female" | "male" | "non_binary" | "undisclosed";
                age: number;
                heightCm: number | null;
                languages: string[];
                skills: string[];
                /** @enum {string} */
                experience: "new" | "mid" | "pro";
                city: string;
                photoUrl: string | null;
                hasReel: boolean;
                /** Format: date-time */
                lastActiveAt: string;
                distanceKm: number | null;
              } | null;
              callId: string | null;
              callTitle: string;
              /** @enum {string} */
              type: "audition" | "interview";
              /** Format: date-time */
              start: string;
              durationMin: number;
              place: string | null;
              videoLink: string | null;
              notes: string | null;
              /** @enum {string} */
              status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
              overlaps: {
                id: string;
                recruiterId: string;
                artistId: string;
                artist: {
                  id: string;
                  stageName: string;
                  categories: string[];
                  /** @enum {string} */
                  gender: "female" | "male" | "non_binary" | "undisclosed";
                  age: number;
                  heightCm: number | null;
                  languages: string[];
                  skills: string[];
                  /** @enum {string} */
                  experience: "new" | "mid" | "pro";
                  city: string;
                  photoUrl: string | null;
                  hasReel: boolean;
                  /** Format: date-time */
                  lastActiveAt: string;
                  distanceKm: number | null;
                } | null;
                callId: string | null;
                callTitle: string;
                /** @enum {string} */
                type: "audition" | "interview";
                /** Format: date-time */
                start: string;
                durationMin: number;
                place: string | null;
                videoLink: string | null;
                notes: string | null;
                /** @enum {string} */
                status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
              }[];
            };
          };
        };
      };
    };
    delete: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              /** @enum {boolean} */
              ok: true;
            };
          };
        };
      };
    };
    patch: {
      parameters: {
        path: {
          id: string;
        };
      };
      requestBody: {
        content: {
          "application/json": {
            /** @enum {string} */
            type?: "audition" | "interview";
            /** Format: date-time */
            start?: string;
            durationMin?: number;
            place?: string | null;
            videoLink?: string | null;
            notes?: string | null;
            /** @enum {string} */
            status?: "cancelled";
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              recruiterId: string;
              artistId: string;
              artist: {
                id: string;
                stageName: string;
                categories: string[];
                /** @enum {string} */
                gender: "female" | "male" | "non_binary" | "undisclosed";
                age: number;
                heightCm: number | null;
                languages: string[];
                skills: string[];
                /** @enum {string} */
                experience: "new" | "mid" | "pro";
                city: string;
                photoUrl: string | null;
                hasReel: boolean;
                /** Format: date-time */
                lastActiveAt: string;
                distanceKm: number | null;
              } | null;
              callId: string | null;
              callTitle: string;
              /** @enum {string} */
              type: "audition" | "interview";
              /** Format: date-time */
              start: string;
              durationMin: number;
              place: string | null;
              videoLink: string | null;
              notes: string | null;
              /** @enum {string} */
              status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
              overlaps: {
                id: string;
                recruiterId: string;
                artistId: string;
                artist: {
                  id: string;
                  stageName: string;
                  categories: string[];
                  /** @enum {string} */
                  gender: "female" | "male" | "non_binary" | "undisclosed";
                  age: number;
                  heightCm: number | null;
                  languages: string[];
                  skills: string[];
                  /** @enum {string} */
                  experience: "new" | "mid" | "pro";
                  city: string;
                  photoUrl: string | null;
                  hasReel: boolean;
                  /** Format: date-time */
                  lastActiveAt: string;
                  distanceKm: number | null;
                } | null;
                callId: string | null;
                callTitle: string;
                /** @enum {string} */
                type: "audition" | "interview";
                /** Format: date-time */
                start: string;
                durationMin: number;
                place: string | null;
                videoLink: string | null;
                notes: string | null;
                /** @enum {string} */
                status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
              }[];
            };
          };
        };
      };
    };
  };
  "/slots": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
          projectId?: string;
          callId?: string;
          artistId?: string;
          status?: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
          when?: "upcoming" | "future" | "past";
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              items: {
                id: string;
                recruiterId: string;
                artistId: string;
                artist: {
                  id: string;
                  stageName: string;
                  categories: string[];
                  /** @enum {string} */
                  gender: "female" | "male" | "non_binary" | "undisclosed";
                  age: number;
                  heightCm: number | null;
                  languages: string[];
                  skills: string[];
                  /** @enum {string} */
                  experience: "new" | "mid" | "pro";
                  city: string;
                  photoUrl: string | null;
                  hasReel: boolean;
                  /** Format: date-time */
                  lastActiveAt: string;
                  distanceKm: number | null;
                } | null;
                callId: string | null;
                callTitle: string;
                /** @enum {string} */
                type: "audition" | "interview";
                /** Format: date-time */
                start: string;
                durationMin: number;
                place: string | null;
                videoLink: string | null;
                notes: string | null;
                /** @enum {string} */
                status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
              }[];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            /** @enum {string} */
            type: "audition" | "interview";
            /** Format: date-time */
            start: string;
            durationMin: number;
            place?: string | null;
            videoLink?: string | null;
            notes?: string | null;
            artistId: string;
            callId: string;
          };
        };
      };
      responses: {
        /** @description Default Response */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              recruiterId: string;
              artistId: string;
              artist: {
                id: string;
                stageName: string;
                categories: string[];
                /** @enum {string} */
                gender: "female" | "male" | "non_binary" | "undisclosed";
                age: number;
                heightCm: number | null;
                languages: string[];
                skills: string[];
                /** @enum {string} */
                experience: "new" | "mid" | "pro";
                city: string;
                photoUrl: string | null;
                hasReel: boolean;
                /** Format: date-time */
                lastActiveAt: string;
                distanceKm: number | null;
              } | null;
              callId: string | null;
              callTitle: string;
              /** @enum {string} */
              type: "audition" | "interview";
              /** Format: date-time */
              start: string;
              durationMin: number;
              place: string | null;
              videoLink: string | null;
              notes: string | null;
              /** @enum {string} */
              status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
              overlaps: {
                id: string;
                recruiterId: string;
                artistId: string;
                artist: {
                  id: string;
                  stageName: string;
                  categories: string[];
                  /** @enum {string} */
                  gender: "female" | "male" | "non_binary" | "undisclosed";
                  age: number;
                  heightCm: number | null;
                  languages: string[];
                  skills: string[];
                  /** @enum {string} */
                  experience: "new" | "mid" | "pro";
                  city: string;
                  photoUrl: string | null;
                  hasReel: boolean;
                  /** Format: date-time */
                  lastActiveAt: string;
                  distanceKm: number | null;
                } | null;
                callId: string | null;
                callTitle: string;
                /** @enum {string} */
                type: "audition" | "interview";
                /** Format: date-time */
                start: string;
                durationMin: number;
                place: string | null;
                videoLink: string | null;
                notes: string | null;
                /** @enum {string} */
                status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
              }[];
            };
          };
        };
      };
    };
  };
  "/slots/overlaps": {
    parameters: {
    };
    get: {
      parameters: {
        query: {
          page?: number;
          pageSize?: number;
          start: string;
          durationMin: number;
          exceptId?: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              items: {
                id: string;
                recruiterId: string;
                artistId: string;
                artist: {
                  id: string;
                  stageName: string;
                  categories: string[];
                  /** @enum {string} */
                  gender: "female" | "male" | "non_binary" | "undisclosed";
                  age: number;
                  heightCm: number | null;
                  languages: string[];
                  skills: string[];
                  /** @enum {string} */
                  experience: "new" | "mid" | "pro";
                  city: string;
                  photoUrl: string | null;
                  hasReel: boolean;
                  /** Format: date-time */
                  lastActiveAt: string;
                  distanceKm: number | null;
                } | null;
                callId: string | null;
                callTitle: string;
                /** @enum {string} */
                type: "audition" | "interview";
                /** Format: date-time */
                start: string;
                durationMin: number;
                place: string | null;
                videoLink: string | null;
                notes: string | null;
                /** @enum {string} */
                status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
              }[];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
  };
  "/audition-days/preview": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            /** @enum {string} */
            type: "audition" | "interview";
            /** Format: date-time */
            start: string;
            durationMin: number;
            place?: string | null;
            videoLink?: string | null;
            notes?: string | null;
            callId: string;
            artistIds: string[];
            gapMin: number;
            expectedStarts?: string[];
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              results: {
                artistId: string;
                ok: boolean;
                code?: string;
                /** Format: date-time */
                start?: string;
              }[];
              busy: {
                /** Format: date-time */
                start: string;
                durationMin: number;
              }[];
            };
          };
        };
      };
    };
  };
  "/audition-days": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            /** @enum {string} */
            type: "audition" | "interview";
            /** Format: date-time */
            start: string;
            durationMin: number;
            place?: string | null;
            videoLink?: string | null;
            notes?: string | null;
            callId: string;
            artistIds: string[];
            gapMin: number;
            expectedStarts?: string[];
          };
        };
      };
      responses: {
        /** @description Default Response */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              results: {
                artistId: string;
                ok: boolean;
                code?: string;
                /** Format: date-time */
                start?: string;
              }[];
              busy: {
                /** Format: date-time */
                start: string;
                durationMin: number;
              }[];
            };
          };
        };
      };
    };
  };
  "/dashboard": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          timeZone?: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              hasProjects: boolean;
              counts: {
                openCalls: number;
                newApplications: number;
                pendingInvites: number;
                upcomingSlots: number;
              };
              needs: {
                items: {
                  id: string;
                  /** @enum {string} */
                  kind: "dropout" | "unread_reply" | "accepted_invite" | "declined_slot" | "new_applications" | "undecided" | "standing_decision" | "expiring_invite" | "closing_call";
                  refId: string;
                  /** Format: date-time */
                  at: string;
                  artistId: string | null;
                  artist: {
                    id: string;
                    stageName: string;
                    categories: string[];
                    /** @enum {string} */
                    gender: "female" | "male" | "non_binary" | "undisclosed";
                    age: number;
                    heightCm: number | null;
                    languages: string[];
                    skills: string[];
                    /** @enum {string} */
                    experience: "new" | "mid" | "pro";
                    city: string;
                    photoUrl: string | null;
                    hasReel: boolean;
                    /** Format: date-time */
                    lastActiveAt: string;
                    distanceKm: number | null;
                  } | null;
                  candidateId: string | null;
                  stage: ("applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released") | null;
                  backups: {
                    id: string;
                    stageName: string;
                    categories: string[];
                    /** @enum {string} */
                    gender: "female" | "male" | "non_binary" | "undisclosed";
                    age: number;
                    heightCm: number | null;
                    languages: string[];
                    skills: string[];
                    /** @enum {string} */
                    experience: "new" | "mid" | "pro";
                    city: string;
                    photoUrl: string | null;
                    hasReel: boolean;
                    /** Format: date-time */
                    lastActiveAt: string;
                    distanceKm: number | null;
                  }[];
                  callId: string | null;
                  callTitle: string | null;
                  openings: number | null;
                  count: number;
                  excerpt: string | null;
                }[];
                total: number;
                page: number;
                pageSize: number;
                counts: {
                  dropout: number;
                  unread_reply: number;
                  accepted_invite: number;
                  declined_slot: number;
                  new_applications: number;
                  undecided: number;
                  standing_decision: number;
                  expiring_invite: number;
                  closing_call: number;
                };
              };
              stages: {
                applied: number;
                shortlisted: number;
                invited: number;
                accepted: number;
                scheduled: number;
                auditioned: number;
                callback: number;
                hold: number;
                offered: number;
                booked: number;
                declined: number;
                rejected: number;
                released: number;
              };
              calls: {
                id: string;
                title: string;
                projectTitle: string;
                categoryId: string;
                openings: number;
                /** Format: date-time */
                closesAt: string;
                funnel: {
                  applied: number;
                  shortlisted: number;
                  invited: number;
                  accepted: number;
                  scheduled: number;
                  auditioned: number;
                  callback: number;
                  hold: number;
                  offered: number;
                  booked: number;
                  declined: number;
                  rejected: number;
                  released: number;
                };
              }[];
              applicationDays: {
                /** Format: date */
                date: string;
                /** Format: date-time */
                from: string;
                /** Format: date-time */
                to: string;
                count: number;
              }[];
              invites: {
                accepted: number;
                declined: number;
                sent: number;
                expired: number;
              };
              agenda: {
                id: string;
                recruiterId: string;
                artistId: string;
                artist: {
                  id: string;
                  stageName: string;
                  categories: string[];
                  /** @enum {string} */
                  gender: "female" | "male" | "non_binary" | "undisclosed";
                  age: number;
                  heightCm: number | null;
                  languages: string[];
                  skills: string[];
                  /** @enum {string} */
                  experience: "new" | "mid" | "pro";
                  city: string;
                  photoUrl: string | null;
                  hasReel: boolean;
                  /** Format: date-time */
                  lastActiveAt: string;
                  distanceKm: number | null;
                } | null;
                callId: string | null;
                callTitle: string;
                /** @enum {string} */
                type: "audition" | "interview";
                /** Format: date-time */
                start: string;
                durationMin: number;
                place: string | null;
                videoLink: string | null;
                notes: string | null;
                /** @enum {string} */
                status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
              }[];
              notifications: {
                id: string;
                recruiterId: string;
                /** @enum {string} */
                kind: "application" | "invite_response" | "slot_response" | "message";
                /** @enum {string} */
                refType: "application" | "invite" | "slot" | "thread";
                refId: string;
                text: string;
                /** Format: date-time */
                createdAt: string;
                read: boolean;
              }[];
            };
          };
        };
      };
    };
  };
  "/dashboard/counts": {
    parameters: {
    };
    get: {
      parameters: {
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              openCalls: number;
              newApplications: number;
              pendingInvites: number;
              upcomingSlots: number;
            };
          };
        };
      };
    };
  };
  "/dashboard/calls": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              items: {
                id: string;
                title: string;
                projectTitle: string;
                categoryId: string;
                openings: number;
                /** Format: date-time */
                closesAt: string;
                funnel: {
                  applied: number;
                  shortlisted: number;
                  invited: number;
                  accepted: number;
                  scheduled: number;
                  auditioned: number;
                  callback: number;
                  hold: number;
                  offered: number;
                  booked: number;
                  declined: number;
                  rejected: number;
                  released: number;
                };
              }[];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
  };
  "/dashboard/needs": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
          kind?: "dropout" | "unread_reply" | "accepted_invite" | "declined_slot" | "new_applications" | "undecided" | "standing_decision" | "expiring_invite" | "closing_call";
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              items: {
                id: string;
                /** @enum {string} */
                kind: "dropout" | "unread_reply" | "accepted_invite" | "declined_slot" | "new_applications" | "undecided" | "standing_decision" | "expiring_invite" | "closing_call";
                refId: string;
                /** Format: date-time */
                at: string;
                artistId: string | null;
                artist: {
                  id: string;
                  stageName: string;
                  categories: string[];
                  /** @enum {string} */
                  gender: "female" | "male" | "non_binary" | "undisclosed";
                  age: number;
                  heightCm: number | null;
                  languages: string[];
                  skills: string[];
                  /** @enum {string} */
                  experience: "new" | "mid" | "pro";
                  city: string;
                  photoUrl: string | null;
                  hasReel: boolean;
                  /** Format: date-time */
                  lastActiveAt: string;
                  distanceKm: number | null;
                } | null;
                candidateId: string | null;
                stage: ("applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released") | null;
                backups: {
                  id: string;
                  stageName: string;
                  categories: string[];
                  /** @enum {string} */
                  gender: "female" | "male" | "non_binary" | "undisclosed";
                  age: number;
                  heightCm: number | null;
                  languages: string[];
                  skills: string[];
                  /** @enum {string} */
                  experience: "new" | "mid" | "pro";
                  city: string;
                  photoUrl: string | null;
                  hasReel: boolean;
                  /** Format: date-time */
                  lastActiveAt: string;
                  distanceKm: number | null;
                }[];
                callId: string | null;
                callTitle: string | null;
                openings: number | null;
                count: number;
                excerpt: string | null;
              }[];
              total: number;
              page: number;
              pageSize: number;
              counts: {
                dropout: number;
                unread_reply: number;
                accepted_invite: number;
                declined_slot: number;
                new_applications: number;
                undecided: number;
                standing_decision: number;
                expiring_invite: number;
                closing_call: number;
              };
            };
          };
        };
      };
    };
  };
  "/dashboard/find": {
    parameters: {
    };
    get: {
      parameters: {
        query: {
          q: string;
          kind?: "person" | "call" | "project" | "note" | "thread";
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              groups: {
                /** @enum {string} */
                kind: "person" | "call" | "project" | "note" | "thread";
                hits: {
                  refId: string;
                  artist: {
                    id: string;
                    stageName: string;
                    categories: string[];
                    /** @enum {string} */
                    gender: "female" | "male" | "non_binary" | "undisclosed";
                    age: number;
                    heightCm: number | null;
                    languages: string[];
                    skills: string[];
                    /** @enum {string} */
                    experience: "new" | "mid" | "pro";
                    city: string;
                    photoUrl: string | null;
                    hasReel: boolean;
                    /** Format: date-time */
                    lastActiveAt: string;
                    distanceKm: number | null;
                  } | null;
                  title: string | null;
                  excerpt: string | null;
                }[];
                more: boolean;
              }[];
            };
          };
        };
      };
    };
  };
  "/dashboard/history": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            artistIds: string[];
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              items: {
                artistId: string;
                standings: {
                  id: string;
                  projectId: string;
                  projectTitle: string;
                  callId: string | null;
                  callTitle: string | null;
                  /** @enum {string} */
                  stage: "applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released";
                  /** Format: date-time */
                  since: string;
                  slotStart: string | null;
                }[];
              }[];
            };
          };
        };
      };
    };
  };
  "/pipeline/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              projectId: string;
              projectTitle: string;
              callId: string | null;
              callTitle: string | null;
              /** @enum {string} */
              stage: "applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released";
              /** Format: date-time */
              since: string;
              slotStart: string | null;
              artistId: string;
              artist: {
                id: string;
                stageName: string;
                categories: string[];
                /** @enum {string} */
                gender: "female" | "male" | "non_binary" | "undisclosed";
                age: number;
                heightCm: number | null;
                languages: string[];
                skills: string[];
                /** @enum {string} */
                experience: "new" | "mid" | "pro";
                city: string;
                photoUrl: string | null;
                hasReel: boolean;
                /** Format: date-time */
                lastActiveAt: string;
                distanceKm: number | null;
              } | null;
              openInvite: {
                id: string;
                /** @enum {string} */
                status: "sent" | "accepted";
              } | null;
              futureSlots: {
                id: string;
                /** @enum {string} */
                type: "audition" | "interview";
                /** Format: date-time */
                start: string;
                durationMin: number;
                /** @enum {string} */
                status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
              }[];
              rating: ("yes" | "maybe" | "no") | null;
              note: string;
              backup: boolean;
              votes: {
                reviewer: string;
                /** @enum {string} */
                vote: "yes" | "maybe" | "no";
                comment: string;
              }[];
              /** Format: date-time */
              activityAt: string;
              roleCount: number;
              applicationId: string | null;
              coverNote: string;
              applicationStatus: ("new" | "viewed" | "shortlisted" | "rejected" | "withdrawn") | null;
              history: {
                id: string;
                /** @enum {string} */
                kind: "applied" | "withdrew" | "application_removed" | "reconsidered" | "shortlisted" | "unshortlisted" | "rated" | "invited" | "invite_accepted" | "invite_declined" | "invite_cancelled" | "invite_expired" | "slot_proposed" | "slot_moved" | "slot_relocated" | "slot_confirmed" | "slot_declined" | "slot_cancelled" | "slot_missed" | "slot_done" | "callback" | "hold" | "offered" | "booked" | "taken_back" | "rejected" | "released";
                /** Format: date-time */
                at: string;
                refId: string | null;
                detail: {
                  /** @enum {string} */
                  type?: "audition" | "interview";
                  /** Format: date-time */
                  start?: string;
                  rating?: ("yes" | "maybe" | "no") | null;
                };
              }[];
            };
          };
        };
      };
    };
    patch: {
      parameters: {
        path: {
          id: string;
        };
      };
      requestBody: {
        content: {
          "application/json": {
            /** @enum {string} */
            stage?: "applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released";
            rating?: ("yes" | "maybe" | "no") | null;
            note?: string;
            backup?: boolean;
            message?: string;
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              id: string;
              projectId: string;
              projectTitle: string;
              callId: string | null;
              callTitle: string | null;
              /** @enum {string} */
              stage: "applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released";
              /** Format: date-time */
              since: string;
              slotStart: string | null;
              artistId: string;
              artist: {
                id: string;
                stageName: string;
                categories: string[];
                /** @enum {string} */
                gender: "female" | "male" | "non_binary" | "undisclosed";
                age: number;
                heightCm: number | null;
                languages: string[];
                skills: string[];
                /** @enum {string} */
                experience: "new" | "mid" | "pro";
                city: string;
                photoUrl: string | null;
                hasReel: boolean;
                /** Format: date-time */
                lastActiveAt: string;
                distanceKm: number | null;
              } | null;
              openInvite: {
                id: string;
                /** @enum {string} */
                status: "sent" | "accepted";
              } | null;
              futureSlots: {
                id: string;
                /** @enum {string} */
                type: "audition" | "interview";
                /** Format: date-time */
                start: string;
                durationMin: number;
                /** @enum {string} */
                status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
              }[];
              rating: ("yes" | "maybe" | "no") | null;
              note: string;
              backup: boolean;
              votes: {
                reviewer: string;
                /** @enum {string} */
                vote: "yes" | "maybe" | "no";
                comment: string;
              }[];
              /** Format: date-time */
              activityAt: string;
              roleCount: number;
              applicationId: string | null;
              coverNote: string;
              applicationStatus: ("new" | "viewed" | "shortlisted" | "rejected" | "withdrawn") | null;
              history: {
                id: string;
                /** @enum {string} */
                kind: "applied" | "withdrew" | "application_removed" | "reconsidered" | "shortlisted" | "unshortlisted" | "rated" | "invited" | "invite_accepted" | "invite_declined" | "invite_cancelled" | "invite_expired" | "slot_proposed" | "slot_moved" | "slot_relocated" | "slot_confirmed" | "slot_declined" | "slot_cancelled" | "slot_missed" | "slot_done" | "callback" | "hold" | "offered" | "booked" | "taken_back" | "rejected" | "released";
                /** Format: date-time */
                at: string;
                refId: string | null;
                detail: {
                  /** @enum {string} */
                  type?: "audition" | "interview";
                  /** Format: date-time */
                  start?: string;
                  rating?: ("yes" | "maybe" | "no") | null;
                };
              }[];
            };
          };
        };
      };
    };
  };
  "/pipeline": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
          projectId?: string;
          callId?: string;
          artistId?: string;
          /** @example applied */
          stage?: string;
          /** @example yes */
          rating?: string;
          sort?: "activity" | "waiting" | "distance" | "name";
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              items: {
                id: string;
                projectId: string;
                projectTitle: string;
                callId: string | null;
                callTitle: string | null;
                /** @enum {string} */
                stage: "applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released";
                /** Format: date-time */
                since: string;
                slotStart: string | null;
                artistId: string;
                artist: {
                  id: string;
                  stageName: string;
                  categories: string[];
                  /** @enum {string} */
                  gender: "female" | "male" | "non_binary" | "undisclosed";
                  age: number;
                  heightCm: number | null;
                  languages: string[];
                  skills: string[];
                  /** @enum {string} */
                  experience: "new" | "mid" | "pro";
                  city: string;
                  photoUrl: string | null;
                  hasReel: boolean;
                  /** Format: date-time */
                  lastActiveAt: string;
                  distanceKm: number | null;
                } | null;
                openInvite: {
                  id: string;
                  /** @enum {string} */
                  status: "sent" | "accepted";
                } | null;
                futureSlots: {
                  id: string;
                  /** @enum {string} */
                  type: "audition" | "interview";
                  /** Format: date-time */
                  start: string;
                  durationMin: number;
                  /** @enum {string} */
                  status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
                }[];
                rating: ("yes" | "maybe" | "no") | null;
                note: string;
                backup: boolean;
                votes: {
                  reviewer: string;
                  /** @enum {string} */
                  vote: "yes" | "maybe" | "no";
                  comment: string;
                }[];
                /** Format: date-time */
                activityAt: string;
                roleCount: number;
                applicationId: string | null;
                coverNote: string;
                applicationStatus: ("new" | "viewed" | "shortlisted" | "rejected" | "withdrawn") | null;
              }[];
              total: number;
              page: number;
              pageSize: number;
              counts: {
                applied: number;
                shortlisted: number;
                invited: number;
                accepted: number;
                scheduled: number;
                auditioned: number;
                callback: number;
                hold: number;
                offered: number;
                booked: number;
                declined: number;
                rejected: number;
                released: number;
              };
            };
          };
        };
      };
    };
  };
  "/pipeline/bulk": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            /** @enum {string} */
            stage?: "applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released";
            rating?: ("yes" | "maybe" | "no") | null;
            note?: string;
            backup?: boolean;
            message?: string;
            ids: string[];
          };
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              results: {
                id: string;
                ok: boolean;
                code?: string;
              }[];
            };
          };
        };
      };
    };
  };
  "/pipeline/board": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          pageSize?: number;
          projectId?: string;
          callId?: string;
          artistId?: string;
          /** @example yes */
          rating?: string;
          sort?: "activity" | "waiting" | "distance" | "name";
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              items: {
                id: string;
                projectId: string;
                projectTitle: string;
                callId: string | null;
                callTitle: string | null;
                /** @enum {string} */
                stage: "applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released";
                /** Format: date-time */
                since: string;
                slotStart: string | null;
                artistId: string;
                artist: {
                  id: string;
                  stageName: string;
                  categories: string[];
                  /** @enum {string} */
                  gender: "female" | "male" | "non_binary" | "undisclosed";
                  age: number;
                  heightCm: number | null;
                  languages: string[];
                  skills: string[];
                  /** @enum {string} */
                  experience: "new" | "mid" | "pro";
                  city: string;
                  photoUrl: string | null;
                  hasReel: boolean;
                  /** Format: date-time */
                  lastActiveAt: string;
                  distanceKm: number | null;
                } | null;
                openInvite: {
                  id: string;
                  /** @enum {string} */
                  status: "sent" | "accepted";
                } | null;
                futureSlots: {
                  id: string;
                  /** @enum {string} */
                  type: "audition" | "interview";
                  /** Format: date-time */
                  start: string;
                  durationMin: number;
                  /** @enum {string} */
                  status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
                }[];
                rating: ("yes" | "maybe" | "no") | null;
                note: string;
                backup: boolean;
                votes: {
                  reviewer: string;
                  /** @enum {string} */
                  vote: "yes" | "maybe" | "no";
                  comment: string;
                }[];
                /** Format: date-time */
                activityAt: string;
                roleCount: number;
                applicationId: string | null;
                coverNote: string;
                applicationStatus: ("new" | "viewed" | "shortlisted" | "rejected" | "withdrawn") | null;
              }[];
              counts: {
                applied: number;
                shortlisted: number;
                invited: number;
                accepted: number;
                scheduled: number;
                auditioned: number;
                callback: number;
                hold: number;
                offered: number;
                booked: number;
                declined: number;
                rejected: number;
                released: number;
              };
            };
          };
        };
      };
    };
  };
  "/projects/{id}/cast": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            "application/json": {
              roles: {
                callId: string;
                title: string;
                openings: number;
                booked: {
                  id: string;
                  projectId: string;
                  projectTitle: string;
                  callId: string | null;
                  callTitle: string | null;
                  /** @enum {string} */
                  stage: "applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released";
                  /** Format: date-time */
                  since: string;
                  slotStart: string | null;
                  artistId: string;
                  artist: {
                    id: string;
                    stageName: string;
                    categories: string[];
                    /** @enum {string} */
                    gender: "female" | "male" | "non_binary" | "undisclosed";
                    age: number;
                    heightCm: number | null;
                    languages: string[];
                    skills: string[];
                    /** @enum {string} */
                    experience: "new" | "mid" | "pro";
                    city: string;
                    photoUrl: string | null;
                    hasReel: boolean;
                    /** Format: date-time */
                    lastActiveAt: string;
                    distanceKm: number | null;
                  } | null;
                  openInvite: {
                    id: string;
                    /** @enum {string} */
                    status: "sent" | "accepted";
                  } | null;
                  futureSlots: {
                    id: string;
                    /** @enum {string} */
                    type: "audition" | "interview";
                    /** Format: date-time */
                    start: string;
                    durationMin: number;
                    /** @enum {string} */
                    status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
                  }[];
                  rating: ("yes" | "maybe" | "no") | null;
                  note: string;
                  backup: boolean;
                  votes: {
                    reviewer: string;
                    /** @enum {string} */
                    vote: "yes" | "maybe" | "no";
                    comment: string;
                  }[];
                  /** Format: date-time */
                  activityAt: string;
                  roleCount: number;
                  applicationId: string | null;
                  coverNote: string;
                  applicationStatus: ("new" | "viewed" | "shortlisted" | "rejected" | "withdrawn") | null;
                }[];
                offered: {
                  id: string;
                  projectId: string;
                  projectTitle: string;
                  callId: string | null;
                  callTitle: string | null;
                  /** @enum {string} */
                  stage: "applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released";
                  /** Format: date-time */
                  since: string;
                  slotStart: string | null;
                  artistId: string;
                  artist: {
                    id: string;
                    stageName: string;
                    categories: string[];
                    /** @enum {string} */
                    gender: "female" | "male" | "non_binary" | "undisclosed";
                    age: number;
                    heightCm: number | null;
                    languages: string[];
                    skills: string[];
                    /** @enum {string} */
                    experience: "new" | "mid" | "pro";
                    city: string;
                    photoUrl: string | null;
                    hasReel: boolean;
                    /** Format: date-time */
                    lastActiveAt: string;
                    distanceKm: number | null;
                  } | null;
                  openInvite: {
                    id: string;
                    /** @enum {string} */
                    status: "sent" | "accepted";
                  } | null;
                  futureSlots: {
                    id: string;
                    /** @enum {string} */
                    type: "audition" | "interview";
                    /** Format: date-time */
                    start: string;
                    durationMin: number;
                    /** @enum {string} */
                    status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
                  }[];
                  rating: ("yes" | "maybe" | "no") | null;
                  note: string;
                  backup: boolean;
                  votes: {
                    reviewer: string;
                    /** @enum {string} */
                    vote: "yes" | "maybe" | "no";
                    comment: string;
                  }[];
                  /** Format: date-time */
                  activityAt: string;
                  roleCount: number;
                  applicationId: string | null;
                  coverNote: string;
                  applicationStatus: ("new" | "viewed" | "shortlisted" | "rejected" | "withdrawn") | null;
                }[];
                hold: {
                  id: string;
                  projectId: string;
                  projectTitle: string;
                  callId: string | null;
                  callTitle: string | null;
                  /** @enum {string} */
                  stage: "applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released";
                  /** Format: date-time */
                  since: string;
                  slotStart: string | null;
                  artistId: string;
                  artist: {
                    id: string;
                    stageName: string;
                    categories: string[];
                    /** @enum {string} */
                    gender: "female" | "male" | "non_binary" | "undisclosed";
                    age: number;
                    heightCm: number | null;
                    languages: string[];
                    skills: string[];
                    /** @enum {string} */
                    experience: "new" | "mid" | "pro";
                    city: string;
                    photoUrl: string | null;
                    hasReel: boolean;
                    /** Format: date-time */
                    lastActiveAt: string;
                    distanceKm: number | null;
                  } | null;
                  openInvite: {
                    id: string;
                    /** @enum {string} */
                    status: "sent" | "accepted";
                  } | null;
                  futureSlots: {
                    id: string;
                    /** @enum {string} */
                    type: "audition" | "interview";
                    /** Format: date-time */
                    start: string;
                    durationMin: number;
                    /** @enum {string} */
                    status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
                  }[];
                  rating: ("yes" | "maybe" | "no") | null;
                  note: string;
                  backup: boolean;
                  votes: {
                    reviewer: string;
                    /** @enum {string} */
                    vote: "yes" | "maybe" | "no";
                    comment: string;
                  }[];
                  /** Format: date-time */
                  activityAt: string;
                  roleCount: number;
                  applicationId: string | null;
                  coverNote: string;
                  applicationStatus: ("new" | "viewed" | "shortlisted" | "rejected" | "withdrawn") | null;
                }[];
                backups: {
                  id: string;
                  projectId: string;
                  projectTitle: string;
                  callId: string | null;
                  callTitle: string | null;
                  /** @enum {string} */
                  stage: "applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released";
                  /** Format: date-time */
                  since: string;
                  slotStart: string | null;
                  artistId: string;
                  artist: {
                    id: string;
                    stageName: string;
                    categories: string[];
                    /** @enum {string} */
                    gender: "female" | "male" | "non_binary" | "undisclosed";
                    age: number;
                    heightCm: number | null;
                    languages: string[];
                    skills: string[];
                    /** @enum {string} */
                    experience: "new" | "mid" | "pro";
                    city: string;
                    photoUrl: string | null;
                    hasReel: boolean;
                    /** Format: date-time */
                    lastActiveAt: string;
                    distanceKm: number | null;
                  } | null;
                  openInvite: {
                    id: string;
                    /** @enum {string} */
                    status: "sent" | "accepted";
                  } | null;
                  futureSlots: {
                    id: string;
                    /** @enum {string} */
                    type: "audition" | "interview";
                    /** Format: date-time */
                    start: string;
                    durationMin: number;
                    /** @enum {string} */
                    status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
                  }[];
                  rating: ("yes" | "maybe" | "no") | null;
                  note: string;
                  backup: boolean;
                  votes: {
                    reviewer: string;
                    /** @enum {string} */
                    vote: "yes" | "maybe" | "no";
                    comment: string;
                  }[];
                  /** Format: date-time */
                  activityAt: string;
                  roleCount: number;
                  applicationId: string | null;
                  coverNote: string;
                  applicationStatus: ("new" | "viewed" | "shortlisted" | "rejected" | "withdrawn") | null;
                }[];
              }[];
            };
          };
        };
      };
    };
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: never;
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
